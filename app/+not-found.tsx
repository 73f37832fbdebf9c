export { NotFoundScreen as default } from '@/features/more';
