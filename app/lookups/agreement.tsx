export { AgreementLookupScreen as default } from '@/features/lookups';
