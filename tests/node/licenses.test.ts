import licenses from '@/features/about/licenses.json';
import { collectLicenses } from '../../dev/licenses/collectLicenses';

test('licenses.json matches the dependencies; `npm run generate:licenses` updates it', () => {
  expect(licenses).toEqual(collectLicenses());
});
