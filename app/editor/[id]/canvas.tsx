export { EditorCanvasScreen as default } from '@/features/entry-editor/editor-canvas-screen';
