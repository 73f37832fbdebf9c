export { PrivacyScreen as default } from '@/features/association';
