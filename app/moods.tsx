export { MoodsScreen as default } from '@/features/moods/moods-screen';
