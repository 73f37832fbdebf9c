export { AboutScreen } from './screens/AboutScreen';
export { LicensesScreen } from './screens/LicensesScreen';
