import type { guides } from '@/i18n/ru/help/guides';

export type GuideType = 'mortgage' | 'repeat';
export type StepId = keyof typeof guides.steps;

interface DocumentGroup {
  id: keyof typeof guides.documentGroups;
  documentIds: (keyof typeof guides.documents)[];
}

const PURCHASE_STEP_IDS: StepId[] = [
  'certificate',
  'selection',
  'agreements',
  'purchase',
  'payments',
];

const PURCHASE_DOCUMENT_GROUPS: DocumentGroup[] = [
  { id: 'bank', documentIds: ['passport', 'certificate', 'application'] },
  {
    id: 'bankOnRequest',
    documentIds: ['militaryId', 'serviceCertificate', 'familyCertificates', 'spouseConsent'],
  },
  {
    id: 'developer',
    documentIds: ['projectDeclaration', 'buildingPermit', 'purchaseContract', 'registerExtract'],
  },
  { id: 'operator', documentIds: ['agreement', 'accountAgreement'] },
];

/** Document IDs are stored with the checklist's state, so they must not be renamed. */
export const GUIDES: Record<GuideType, { stepIds: StepId[]; documentGroups: DocumentGroup[] }> = {
  mortgage: {
    stepIds: ['register', 'membership', 'report', ...PURCHASE_STEP_IDS],
    documentGroups: PURCHASE_DOCUMENT_GROUPS,
  },
  repeat: {
    stepIds: ['eligibility', 'newReport', ...PURCHASE_STEP_IDS],
    documentGroups: [
      { id: 'firstLoan', documentIds: ['repaymentLetter', 'firstRegisterExtract'] },
      ...PURCHASE_DOCUMENT_GROUPS,
    ],
  },
};
