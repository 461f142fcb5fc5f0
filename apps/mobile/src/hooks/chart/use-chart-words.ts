import type { Standing } from '@overline/core/chart/lines';
import { MARKETS, type Market } from '@overline/core/markets';
import type { LogEntry } from '@overline/core/samples/log';
import type { Sport } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { useMemo } from 'react';
import { resultText } from '../../format/results';
import { isMargin } from '../../format/saved';
import type { Translate } from '../../locales/translate';
import { useFormat, type Format } from '../use-format';
import { useT } from '../use-t';

const isMarket = (key: string): key is Market => key in MARKETS;

function chartWords(t: Translate, format: Format) {
  const unit = (market: Market) => t(`markets.${market}.short`);
  const name = (market: Market) =>
    MARKETS[market].parts.length > 1 ? unit(market) : t(`markets.${market}.long`);
  const value = (market: Market, figure: number) =>
    isMargin({ market }) ? format.odds(figure) : format.line(figure);
  return {
    /** "PTS". */
    unit,
    /** "Points", or a combo's "PTS+REB". */
    name,
    /** A game's figure: "27", or a margin's "+7". */
    value,
    /** "Points: 27", "Margin: +7". */
    namedValue: (market: Market, figure: number) =>
      `${isMargin({ market }) ? t('chart.margin') : name(market)}: ${value(market, figure)}`,
    /** "24.5", or a spread's "+3.5". */
    line: (market: Market, line: number) =>
      market === 'spread' ? format.spread(line) : format.line(line),
    /** "@ NYK", or "LAL @ NYK" for a game that he played for another team. */
    pairing: (entry: LogEntry, presentTeamId: string | null) =>
      `${entry.teamId === presentTeamId ? '' : `${teamById(entry.teamId).abbr} `}${format.opponent(entry)}`,
    standing: (standing: Standing) =>
      t(standing === 'push' ? 'verdicts.push' : `chart.${standing}`),
    /** "W 118–109". */
    result: (entry: LogEntry) => resultText(t, entry),
    /** "36 minutes", "54 snaps". */
    usage: (sport: Sport, { usage }: LogEntry) =>
      usage === null ? null : t(`chart.usage.${sport}.amount`, { count: Math.round(usage) }),
    /** A combo's "27 PTS + 5 REB". */
    parts(market: Market, { stats }: LogEntry) {
      const { parts } = MARKETS[market];
      const written = parts.flatMap((part) =>
        isMarket(part) ? `${format.line(stats[part])} ${unit(part)}` : [],
      );
      return parts.length > 1 ? written.join(' + ') : null;
    },
  };
}

/** The app's words and formats, with the ways in which a chart writes its games. */
export function useChartWords() {
  const t = useT();
  const format = useFormat();
  return useMemo(() => ({ t, format, words: chartWords(t, format) }), [t, format]);
}
