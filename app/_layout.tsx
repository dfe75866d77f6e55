export { RootLayout as default } from '@/application/root-layout';

// A screen that a link opens has Home beneath it.
export const unstable_settings = { anchor: '(tabs)' };
