export { PrivacyScreen } from './screens/PrivacyScreen';
export { useAssociation } from './useAssociation';
