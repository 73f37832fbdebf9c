import { faults } from '../../fakeServer';
import { pressButton } from '../interactions';
import type { Scene } from '../scene';

function createLookupScene(kind: string, number: string): Pick<Scene, 'path' | 'interact'> {
  return {
    path: `/lookups/${kind}`,
    interact: async (page) => {
      await page.getByRole('textbox', { name: /^Номер/ }).fill(number);
      await pressButton(page, 'Проверить');
    },
  };
}

const signedCertificate = createLookupScene('certificate', '00001111222233334443');

export const scenes: Scene[] = [
  { name: 'lookup-blank', path: '/lookups/agreement' },
  { name: 'lookup-invalid', ...createLookupScene('agreement', '26'), expectedText: /должно быть/ },
  { name: 'lookup-signed', ...signedCertificate, expectedText: /Обновлено/ },
  {
    name: 'lookup-returned',
    ...createLookupScene('agreement', '2611-00012343'),
    expectedText: /Обновлено/,
  },
  {
    name: 'lookup-paid',
    ...createLookupScene('agreement', '2611-00012345'),
    expectedText: /Обновлено/,
  },
  {
    name: 'lookup-expired',
    ...createLookupScene('certificate', '00001111222233334445'),
    expectedText: /Обновлено/,
  },
  {
    name: 'lookup-not-found',
    ...createLookupScene('agreement', '2611-00099999'),
    expectedText: /Не найдено/,
  },
  { name: 'lookup-loading', ...signedCertificate, faults: { '/lookups': faults.stall } },
  {
    name: 'lookup-offline',
    ...signedCertificate,
    faults: { '/lookups': faults.offline },
    expectedText: 'Повторить',
  },
  {
    name: 'lookup-error',
    ...signedCertificate,
    faults: { '/lookups': faults.serverError },
    expectedText: 'Повторить',
  },
  {
    name: 'lookup-rate-limited',
    ...signedCertificate,
    faults: { '/lookups': faults.rateLimited },
    expectedText: 'Повторить',
  },
];
