import { faults } from '../../fakeServer';
import { buildHelpRequest } from '../../fakeServer/helpBuilders';
import {
  buildDraft,
  completedRequest,
  getPastTime,
  requestAwaitingDocuments,
} from '../helpFixtures';
import { pressButton } from '../interactions';
import type { Scene } from '../scene';

const refusedDraft = buildDraft({
  propertyId: 'withdrawn',
  refusal: {
    code: 'validation_failed',
    fieldErrors: { propertyId: 'not_found', phone: 'invalid_format' },
  },
});

const hubScenes: Scene[] = [
  {
    name: 'help-hub',
    path: '/help',
    data: { helpRequests: [requestAwaitingDocuments, completedRequest] },
    expectedText: 'Нужны документы',
  },
  { name: 'help-hub-empty', path: '/help', expectedText: 'Обращений пока нет' },
  {
    name: 'help-hub-offline',
    path: '/help',
    faults: { '/': faults.offline },
    records: {
      helpRefreshedAt: Date.parse(getPastTime(24)),
      helpSentRequests: [
        buildHelpRequest({
          type: 'repeat',
          text: '',
          state: 'in_review',
          createdAt: getPastTime(30),
        }),
        completedRequest,
      ],
      helpRequestDrafts: [
        buildDraft({ isQueued: true }),
        buildDraft({ type: 'mortgage', text: 'Свидетельство получил' }),
        refusedDraft,
      ],
    },
    expectedText: 'Нет связи',
    scrollToText: 'Мои обращения',
  },
];

const guideScenes: Scene[] = [
  { name: 'help-guide-steps', path: '/guides/mortgage', expectedText: 'Рапорт командиру' },
  { name: 'help-guide-repeat', path: '/guides/repeat', expectedText: 'Новый рапорт' },
  {
    name: 'help-guide-documents',
    path: '/guides/mortgage',
    records: {
      helpCheckedDocuments: ['mortgage.passport', 'mortgage.certificate', 'mortgage.militaryId'],
    },
    interact: (page) => page.getByRole('radio', { name: 'Документы' }).click(),
    expectedText: 'Собрано 3 из 13',
  },
  {
    name: 'help-guide-costs',
    path: '/guides/mortgage',
    interact: (page) => page.getByRole('radio', { name: 'Расходы' }).click(),
    expectedText: 'Оценка квартиры',
  },
];

const formScenes: Scene[] = [
  {
    name: 'help-form-empty',
    path: '/help-requests/new?type=mortgage',
    expectedText: 'Выбрать новостройку',
  },
  {
    name: 'help-form-invalid',
    path: '/help-requests/new?type=lawyer&propertyId=lipovy-park',
    interact: async (page) => {
      await page.getByLabel('Как к вам обращаться').fill('Алексей');
      await page.getByLabel('Телефон').fill('89000000000');
      await page.getByLabel('Ваш вопрос').fill('Можно');
    },
    expectedText: 'Напишите не меньше 10 символов',
  },
  {
    name: 'help-form-property-picker',
    path: '/help-requests/new?type=mortgage',
    interact: (page) => pressButton(page, 'Выбрать новостройку'),
  },
  {
    name: 'help-form-refused',
    path: `/help-requests/new?draftId=${refusedDraft.id}`,
    records: { helpRequestDrafts: [refusedDraft], helpConsentedAt: getPastTime(2) },
    expectedText: 'Обращение не отправлено',
  },
];

export const scenes: Scene[] = [...hubScenes, ...guideScenes, ...formScenes];
