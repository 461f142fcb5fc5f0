import { router } from 'expo-router';

/** Goes to one of the tabs from anywhere, closing the screens that lie over them. */
export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
