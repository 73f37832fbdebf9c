export { RequestScreen as default } from '@/features/help';
