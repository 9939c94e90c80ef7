import { router } from 'expo-router';

import type { EntrySummary, EntryType } from '@/lib/api.gen';

/** A screen opened by a link can have nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `contextType` decides the category when the user follows an actor or director from their Detail. */
export function openDetail(
  { id, type }: Pick<EntrySummary, 'id' | 'type'>,
  contextType?: EntryType,
): void {
  if (type === 'person') router.push({ pathname: '/person/[id]', params: { id, contextType } });
  else router.push({ pathname: '/title/[id]', params: { id } });
}

/** Shows a tab, closing any screens that cover the tabs. */
export function openTab(route: '/' | '/search' | '/settings'): void {
  if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}
