import { getNotices, markNoticesSeen, type Notice } from '@overline/core/api/notices';
import { firstOfEach } from '@overline/core/collections';
import { finalFigure, pickName } from '../../format/saved';
import { translatorNow } from '../../locales/language';
import type { Translate } from '../../locales/translate';
import { hrefs } from '../../navigation/hrefs';
import { openTab } from '../../navigation/open-tab';
import { showBanner } from '../../store/banners';
import { request } from '../api';
import { cachedItems, refreshList } from './lists';

/** More than these at once are told in one banner. */
const MOST_BANNERS = 2;
const KINDS = { hit: 'success', miss: 'failure', void: 'info', pending: 'info' } as const;

/** A notice can come both by push and from the server's list. */
const shownIds = new Set<string>();

function noticeText(t: Translate, notice: Notice): string {
  const { state, voidReason, actual } = notice;
  const news = t(`saved.notices.${state}`, { pick: pickName(t, notice) });
  if (voidReason) return `${news}. ${t(`voidReasons.${voidReason}`)}.`;
  if (actual === null) return news;
  return `${news}. ${t('saved.notices.final', { value: finalFigure(notice) })}.`;
}

function announce(notices: readonly Notice[]): void {
  const t = translatorNow();
  const fresh = notices.filter(({ id }) => !shownIds.has(id) && shownIds.add(id));
  const latest = firstOfEach(fresh.reverse(), ({ savedPickId }) => savedPickId);
  const [newest] = latest;
  if (!newest) return;
  refreshList('savedPicks');
  const leadTo = ({ savedPickId }: Notice) => ({
    label: t('saved.notices.view'),
    onPress: () => openTab(hrefs.saved('picks', savedPickId)),
  });
  if (latest.length > MOST_BANNERS) {
    const text = t('saved.notices.several', { count: latest.length });
    return showBanner({ text, action: leadTo(newest) });
  }
  for (const notice of latest)
    showBanner({ text: noticeText(t, notice), kind: KINDS[notice.state], action: leadTo(notice) });
}

async function deliver(notices: readonly Notice[]): Promise<void> {
  if (!notices.length) return;
  announce(notices);
  await request(markNoticesSeen, { body: { ids: notices.map(({ id }) => id) } });
}

/** Shows the notices that the server holds, unless they stopped being wanted meanwhile. */
export async function collectNotices(unwanted: AbortSignal): Promise<number> {
  const { notices } = await request(getNotices, {});
  if (!unwanted.aborted) await deliver(notices);
  return notices.length;
}

/** A push can be for whoever last used this phone. One that is passed over here is collected. */
export function receivePush(notice: Notice): void {
  if (cachedItems('savedPicks').some(({ id }) => id === notice.savedPickId))
    deliver([notice]).catch(() => undefined);
}
