import type { Schemas } from '@/api';
import { DEMO_HOTLINE_PHONE } from '../constants';
import { createBankOffers } from './bankOffers';
import { createLookups } from './lookups';
import { createNews } from './news';
import { createProperties } from './properties';

/** The JSON of `import content`. Photos are absolute paths of files in `renders/`. */
interface DemoContent {
  properties: Schemas['Property'][];
  bankOffers: Schemas['BankOffer'][];
  schemeParams: Schemas['SchemeParams'][];
  news: Schemas['NewsItem'][];
  lookups: Schemas['StatusLookup'][];
  association: Schemas['Association'];
}

/** Creates fictional content dated relative to `now`, with each list in the API's order. */
export function createDemoContent(now: Date): DemoContent {
  return {
    properties: createProperties(now),
    bankOffers: createBankOffers(now),
    // A published figure, so its year does not follow `now`.
    schemeParams: [
      { year: 2026, annualContributionRub: 411_185, maxAgeYears: 45, minMembershipYears: 3 },
    ],
    news: createNews(now),
    lookups: createLookups(now),
    association: {
      name: 'Ассоциация военнослужащих «Дом в строю»',
      hotlinePhone: DEMO_HOTLINE_PHONE,
      privacyText: null,
      contactEmail: 'help@association.example',
    },
  };
}
