export { OnThisDayScreen as default } from '@/features/entry-list/on-this-day-screen';
