import { buildProperty, enterText, pressControl, screen } from '../../support';
import { findOwnFunds, openResult } from '../../support/calculator';
import { CoverPhoto } from '@/features/catalog/components/CoverPhoto';

// CoverPhoto is not memoized, so it renders exactly when its card does.
jest.mock('@/features/catalog/components/CoverPhoto', () => ({ CoverPhoto: jest.fn(() => null) }));

test('typing a price re-renders no catalog card', async () => {
  await openResult({ properties: [buildProperty()] });
  await pressControl('tab', 'Каталог');
  await screen.findByText('Южный квартал · Краснодарский край');
  await pressControl('tab', 'Калькулятор');
  expect(CoverPhoto).toHaveBeenCalled();
  jest.mocked(CoverPhoto).mockClear();

  await enterText('Стоимость жилья', '7000000');

  await findOwnFunds('1 755 423 ₽');
  expect(CoverPhoto).toHaveBeenCalledTimes(0);
});
