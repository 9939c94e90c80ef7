export { AppShell as default } from '@/components/navigation/AppShell';
export { FatalErrorScreen as ErrorBoundary } from '@/components/navigation/FatalErrorScreen';

// A screen opened by a link gets the tabs under it, so Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
