export { NotFoundScreen as default } from '@/application/not-found-screen';
