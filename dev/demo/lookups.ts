import { subDays } from 'date-fns/subDays';
import type { Schemas } from '@/api';

const LOOKUPS: Omit<Schemas['StatusLookup'], 'updatedAt'>[] = [
  {
    kind: 'agreement',
    number: '2611-00012341',
    state: 'received',
    stateLabel: 'Документы получены',
    note: null,
  },
  {
    kind: 'agreement',
    number: '2611-00012342',
    state: 'in_review',
    stateLabel: 'Документы на проверке',
    note: 'Комплект полный, от вас ничего не требуется.',
  },
  {
    kind: 'agreement',
    number: '2611-00012343',
    state: 'returned',
    stateLabel: 'Возвращён на доработку',
    note: 'Не хватает договора банковского счёта. Передайте его копию в банк.',
  },
  {
    kind: 'agreement',
    number: '2611-00012344',
    state: 'signed',
    stateLabel: 'Договор подписан',
    note: null,
  },
  {
    kind: 'agreement',
    number: '2611-00012345',
    state: 'paid',
    stateLabel: 'Средства перечислены',
    note: 'Первоначальный взнос отправлен на ваш счёт в банке.',
  },
  {
    kind: 'certificate',
    number: '00001111222233334441',
    state: 'received',
    stateLabel: 'Рапорт получен',
    note: null,
  },
  {
    kind: 'certificate',
    number: '00001111222233334442',
    state: 'processing',
    stateLabel: 'Свидетельство оформляется',
    note: null,
  },
  {
    kind: 'certificate',
    number: '00001111222233334443',
    state: 'signed',
    stateLabel: 'Свидетельство подписано',
    note: 'Свидетельство действует 6 месяцев со дня подписания.',
  },
  {
    kind: 'certificate',
    number: '00001111222233334444',
    state: 'dispatched',
    stateLabel: 'Свидетельство отправлено',
    note: 'Получить его можно по месту подачи рапорта.',
  },
  {
    kind: 'certificate',
    number: '00001111222233334445',
    state: 'expired',
    stateLabel: 'Срок действия истёк',
    note: 'Чтобы получить новое свидетельство, подайте рапорт ещё раз.',
  },
];

/** Creates one record for every state of both kinds. */
export function createLookups(now: Date): Schemas['StatusLookup'][] {
  return LOOKUPS.map((lookup, index) => ({
    ...lookup,
    updatedAt: subDays(now, index + 1).toISOString(),
  }));
}
