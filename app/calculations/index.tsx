export { SavedCalculationsScreen as default } from '@/features/calculator';
