export { SavedCalculationScreen as default } from '@/features/calculator';
