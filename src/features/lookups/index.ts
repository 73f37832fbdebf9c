export { AgreementLookupScreen, CertificateLookupScreen } from './screens/LookupScreen';
