export { EntryEditorScreen as default } from '@/features/entry-editor/entry-editor-screen';
