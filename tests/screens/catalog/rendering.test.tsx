import { pressButton, screen, userEvent } from '../../support';
import { CoverPhoto } from '@/features/catalog/components/CoverPhoto';
import {
  birchGrove,
  createCatalogPhone,
  expectCards,
  lindenPark,
  participantProfile,
} from '../../support/catalog';

// CoverPhoto is not memoized, so it renders exactly when its card does.
jest.mock('@/features/catalog/components/CoverPhoto', () => ({ CoverPhoto: jest.fn(() => null) }));

beforeEach(async () => {
  const { phone } = await createCatalogPhone({ profile: participantProfile });
  await phone.launchApp();
  await screen.findByText('Доплата от 656 803 ₽');
  await screen.findByText('Южный квартал · Москва');
  expect(CoverPhoto).toHaveBeenCalled();
  jest.mocked(CoverPhoto).mockClear();
});

test('typing re-renders no card', async () => {
  await userEvent.type(screen.getByRole('searchbox'), 'краснодар');
  await expectCards([birchGrove, lindenPark]);

  expect(CoverPhoto).toHaveBeenCalledTimes(0);
});

test('adding a favorite re-renders no card', async () => {
  await pressButton('В избранное: ЖК «Липовый парк»');

  expect(CoverPhoto).toHaveBeenCalledTimes(0);
});
