export { EditorLayout as default } from '@/features/entry-editor/editor-layout';

// A link to the canvas has the form beneath it.
export const unstable_settings = { anchor: 'index' };
