export { PropertyScreen as default } from '@/features/catalog';
