export { RequestFormScreen as default } from '@/features/help';
