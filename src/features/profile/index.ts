export { profileRecord, type Profile } from './profileRecord';
export { useProfile } from './useProfile';
