export { BankComparisonScreen as default } from '@/features/calculator';
