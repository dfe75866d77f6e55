export { EntryViewScreen as default } from '@/features/entry-view/entry-view-screen';
