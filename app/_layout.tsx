export { RootLayout as default } from '@/shell/RootLayout';

// A deep link opens its screen on top of the tabs, so that Android Back stays inside the app.
export const unstable_settings = { anchor: '(tabs)' };
