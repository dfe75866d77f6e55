export { AllEntriesScreen as default } from '@/features/entry-list/all-entries-screen';
