export { formatDuration } from './formatDuration';
export { selectEligibleOffers, type BankOffer } from './offerRules';
export { useSchemeParamsQuery, useValidOffers, type SchemeParams } from './queries';
export { OffersScreen } from './screens/OffersScreen';
