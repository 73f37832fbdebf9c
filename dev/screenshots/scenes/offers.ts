import { faults } from '../../fakeServer';
import { goOfflineAfter } from '../interactions';
import type { Scene } from '../scene';

const path = '/offers';

export const scenes: Scene[] = [
  { name: 'offers-list', path, expectedText: 'годовых' },
  { name: 'offers-family', path, scrollToText: 'Семейная ставка' },
  { name: 'offers-loading', path, faults: { '/bank-offers': faults.stall } },
  { name: 'offers-empty', path, data: { bankOffers: [] }, expectedText: 'недоступны' },
  { name: 'offers-offline', path, faults: { '/': faults.offline }, expectedText: 'Повторить' },
  {
    name: 'offers-offline-cached',
    path,
    interact: (page) => goOfflineAfter(page, 'годовых'),
    expectedText: 'Нет связи',
  },
];
