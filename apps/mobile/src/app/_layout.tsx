export { RecoveryScreen as ErrorBoundary } from '../features/recovery/RecoveryScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

/** Keeps the tabs below a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
