export type { Affordability } from './affordability';
export { savedCalculationsRecord, useSavedCalculationCount } from './savedCalculations';
export { useAffordability } from './useAffordability';
export { useSavingsSummary, type SavingsSummary } from './useSavingsSummary';
