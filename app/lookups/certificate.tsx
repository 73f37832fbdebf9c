export { CertificateLookupScreen as default } from '@/features/lookups';
