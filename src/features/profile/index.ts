export { LookupNumberField } from './components/LookupNumberField';
export { LOOKUP_NUMBER_FORMATS } from './lookupNumberFormats';
export { knownSavingsSchema, MAX_KNOWN_SAVINGS_RUB } from './profileForm';
export { profileRecord, type Profile } from './profileRecord';
export { ProfileScreen } from './screens/ProfileScreen';
export { useProfile } from './useProfile';
