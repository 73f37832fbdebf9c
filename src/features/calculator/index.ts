export type { Affordability } from './affordability';
export { savedCalculationsRecord, useSavedCalculationCount } from './savedCalculations';
export { BankComparisonScreen } from './screens/BankComparisonScreen';
export { CalculatorScreen } from './screens/CalculatorScreen';
export { PaymentScheduleScreen } from './screens/PaymentScheduleScreen';
export { SavedCalculationScreen } from './screens/SavedCalculationScreen';
export { SavedCalculationsScreen } from './screens/SavedCalculationsScreen';
export { useAffordability } from './useAffordability';
export { useSavingsSummary, type SavingsSummary } from './useSavingsSummary';
