import type { Terms } from '@overline/core/markets';
import type { Translate } from '../locales/translate';
import { numberFormats } from './numbers';

const isAnytime = ({ market, side, line }: Terms) =>
  market === 'td' && side !== 'under' && line === 0.5;

export function pickFormats(t: Translate) {
  function terms(claim: Terms): string {
    const { market, side, line } = claim;
    if (market === 'moneyline') return t('terms.toWin');
    if (market === 'spread') return numberFormats.spread(line);
    if (isAnytime(claim)) return t('terms.anytime');
    return t(side === 'under' ? 'terms.under' : 'terms.over', { line: numberFormats.line(line) });
  }

  function pick(claim: Terms): string {
    if (claim.market === 'moneyline' || isAnytime(claim)) return terms(claim);
    return t(`markets.${claim.market}.phrase`, { terms: terms(claim) });
  }

  return {
    /** "Over 24.5", "Anytime TD", "−3.5", "To win". */
    terms,
    /** The terms with their market: "Over 24.5 points", "Spread −3.5". */
    pick,
    /** "8/10", or "No games". */
    hitRate: ({ hitCount, sample }: { hitCount: number; sample: number }) =>
      sample ? `${hitCount}/${sample}` : t('common.noGames'),
  };
}
