import { itemName } from '../../format/saved';
import { translatorNow } from '../../locales/language';
import { dismissBanner, showBanner, useBanners, type Banner } from '../../store/banners';
import { editQueue, ownQueue, useSaveQueue } from '../../store/save-queue';
import type { ApiError } from '../api-error';
import { stopAll } from '../ticks';
import { kindOf, type Item } from './items';
import { openLimitPaywall } from './limit';
import { release, undo, type Change } from './queue';

const confirmations = new WeakMap<Item, Banner>();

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
  const text = t(`saved.refused.${action}`, { name: itemName(t, item), why: t(`errors.${code}`) });
  showBanner({ text, kind: 'failure' });
  if (code === 'limit_reached' || code === 'premium_only') openLimitPaywall(item);
}

/** A held removal and its banner last as long as each other. */
export function offerUndo({ id, item }: Change): void {
  const t = translatorNow();
  const banner: Banner = {
    text: t('saved.removed', { name: itemName(t, item) }),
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
