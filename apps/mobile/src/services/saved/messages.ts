import { router } from 'expo-router';
import { pickFormats } from '../../format/picks';
import { translatorNow } from '../../locales/language';
import type { Translate } from '../../locales/translate';
import { hrefs } from '../../navigation/hrefs';
import { dismissBanner, showBanner, useBanners, type Banner } from '../../store/banners';
import { editQueue, ownQueue, useSaveQueue } from '../../store/save-queue';
import type { ApiError } from '../api-error';
import { stopAll } from '../ticks';
import { isFavorite, kindOf, withSport, type Item } from './items';
import { release, undo, type Change } from './queue';

const confirmations = new WeakMap<Item, Banner>();

/** "Marcus Oyelaran", or for a pick, "Marcus Oyelaran · Over 24.5 points". */
function nameOf(t: Translate, item: Item): string {
  return isFavorite(item) ? item.player.name : `${item.name} · ${pickFormats(t).pick(item)}`;
}

export function openLimitPaywall(item: Item): void {
  const reason = isFavorite(item) ? 'favorites_limit' : 'saved_limit';
  router.navigate(hrefs.paywall(reason, withSport(item).sport));
}

export function confirmAdded(item: Item, online: boolean): void {
  const t = translatorNow();
  const text = online ? t(`saved.${kindOf(item)}.added`) : t('saved.addedOffline');
  const banner: Banner = { text, kind: 'success' };
  confirmations.set(item, banner);
  showBanner(banner);
}

export function explainRefusal(
  { action, item }: Pick<Change, 'action' | 'item'>,
  { code }: Pick<ApiError, 'code'>,
): void {
  const t = translatorNow();
  const confirmation = confirmations.get(item);
  if (confirmation) dismissBanner(confirmation);
  const text = t(`saved.refused.${action}`, { name: nameOf(t, item), why: t(`errors.${code}`) });
  showBanner({ text, kind: 'failure' });
  if (code === 'limit_reached' || code === 'premium_only') openLimitPaywall(item);
}

/** A held removal and its banner last as long as each other. */
export function offerUndo({ id, item }: Change): void {
  const t = translatorNow();
  const banner: Banner = {
    text: t('saved.removed', { name: nameOf(t, item) }),
    action: { label: t('common.undo'), onPress: () => editQueue((queue) => undo(queue, id)) },
  };
  showBanner(banner);

  const stop = stopAll(useBanners.subscribe(endOffer), useSaveQueue.subscribe(endOffer));
  function endOffer() {
    const held = ownQueue().some((change) => change.id === id && change.held);
    if (held && useBanners.getState().banners.includes(banner)) return;
    stop();
    dismissBanner(banner);
    if (held) editQueue((queue) => release(queue, id));
  }
}
