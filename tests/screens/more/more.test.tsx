import { buildSchemeParams, launchWithFakeServer, pressButton, screen } from '../../support';
import { addCalendarMonths, getToday } from '@/lib/calendarDate';

test.each([
  ['Договор ЦЖЗ', ['lookups', 'agreement']],
  ['Выдача свидетельства', ['lookups', 'certificate']],
  ['Сохранённые расчёты', ['calculations']],
  ['Избранное', ['favorites']],
  ['Предложения банков', ['offers']],
  ['О приложении', ['about']],
])('the row «%s» opens its screen', async (name, expectedSegments) => {
  const { app } = await launchWithFakeServer('/more');

  await pressButton(name);

  expect(app.getSegments()).toEqual(expectedSegments);
});

test.each([
  [62, null, 'В НИС 5 лет · ≈ 1 860 000 ₽'],
  [3, 100_000, 'В НИС 3 месяца · 100 000 ₽'],
  [0, null, 'В НИС меньше месяца · ≈ 0 ₽'],
])(
  '%i months with known savings of %s read «%s»',
  async (monthCount, knownSavingsRub, expected) => {
    await launchWithFakeServer('/more', {
      schemeParams: buildSchemeParams({ annualContributionRub: 360_000 }),
      profile: { entryDate: addCalendarMonths(getToday(), -monthCount), knownSavingsRub },
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
