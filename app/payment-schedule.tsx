export { PaymentScheduleScreen as default } from '@/features/calculator';
