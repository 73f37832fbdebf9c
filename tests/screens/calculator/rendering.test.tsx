import { buildProperty, screen, userEvent } from '../../support';
import { enterText, findOwnFunds, openResult } from '../../support/calculator';
import { CoverPhoto } from '@/features/catalog/components/CoverPhoto';

// CoverPhoto is not memoized, so it renders exactly when its card does.
jest.mock('@/features/catalog/components/CoverPhoto', () => ({ CoverPhoto: jest.fn(() => null) }));

test('typing a price re-renders no catalog card', async () => {
  await openResult({ properties: [buildProperty()] });
  await userEvent.press(screen.getByLabelText('Каталог'));
  await screen.findByText('Южный квартал · Краснодарский край');
  await userEvent.press(screen.getByLabelText('Калькулятор'));
  expect(CoverPhoto).toHaveBeenCalled();
  jest.mocked(CoverPhoto).mockClear();

  await enterText('Стоимость жилья', '7000000');

  await findOwnFunds('1 755 423 ₽');
  expect(CoverPhoto).toHaveBeenCalledTimes(0);
});
