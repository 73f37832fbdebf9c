import {
  act,
  createJsonResponse,
  createPhoneWithFakeServer,
  faults,
  pressButton,
  screen,
} from '../../support';
import { RefreshControl, Share } from 'react-native';

const ARTICLE = {
  id: 'rates',
  title: 'Банки снизили ставки',
  summary: 'Кредит стал больше.',
  body: '## Что изменилось\n\nСтавка ниже.',
  imageUrl: null,
  publishedAt: '2025-12-28T10:00:00Z',
};
const NEWER_ARTICLE = { ...ARTICLE, id: 'contribution', title: 'Взнос вырос' };

function createNewsPhone(news = [ARTICLE]) {
  return createPhoneWithFakeServer({ news });
}

describe('the list', () => {
  test('shows the date, title and summary', async () => {
    const { phone } = await createNewsPhone();

    await phone.launchApp('/news');

    expect(await screen.findByRole('button', { name: /^Банки/ })).toHaveTextContent(
      '28 декабря 2025Банки снизили ставкиКредит стал больше.',
    );
  });

  test('says that there is no news yet', async () => {
    const { phone } = await createNewsPhone([]);

    await phone.launchApp('/news');

    expect(await screen.findByText('Новостей пока нет')).toBeOnTheScreen();
  });

  test('loads on Retry after a server error', async () => {
    const { server, phone } = await createNewsPhone();
    server.setFault('/news', faults.serverError);
    await phone.launchApp('/news');
    await screen.findByText('Сервис временно недоступен');

    server.clearFaults();
    await pressButton('Повторить');

    expect(await screen.findByText('Банки снизили ставки')).toBeOnTheScreen();
  });

  test('shows a new article after a pull', async () => {
    const { server, phone } = await createNewsPhone();
    await phone.launchApp('/news');
    await screen.findByText('Банки снизили ставки');

    server.data.news = [NEWER_ARTICLE, ARTICLE];
    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(await screen.findByText('Взнос вырос')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  test('that was never opened reads offline after a relaunch', async () => {
    const { phone } = await createNewsPhone();
    await phone.launchApp('/news');
    await phone.waitUntilCached('/news');
    phone.goOffline();

    await phone.launchApp('/news');
    await pressButton(/^Банки/);

    expect(await screen.findByRole('header', { name: 'Что изменилось' })).toBeOnTheScreen();
  });

  test('that the list lacks is fetched by its ID', async () => {
    const { server, phone } = await createNewsPhone();
    server.setFault('/news/contribution', { response: createJsonResponse(NEWER_ARTICLE) });

    await phone.launchApp('/news/contribution');

    expect(await screen.findByRole('header', { name: 'Взнос вырос' })).toBeOnTheScreen();
  });

  test('that no longer exists leads to the list', async () => {
    const { phone } = await createNewsPhone();
    await phone.launchApp('/news/withdrawn');

    await pressButton('Все новости');

    expect(await screen.findByRole('button', { name: /^Банки/ })).toBeOnTheScreen();
  });

  test('that is not cached reports the missing connection', async () => {
    const { phone } = await createNewsPhone();
    phone.goOffline();

    await phone.launchApp('/news/rates');

    expect(await screen.findByText('Нет связи')).toBeOnTheScreen();
  });

  test('is shared with its title, summary and link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { phone } = await createNewsPhone();
    await phone.launchApp('/news/rates');

    await pressButton('Поделиться');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(
        /^Банки снизили ставки\n\nКредит стал больше\.\n\n\w+:\/\/news\/rates$/,
      ),
    });
  });
});
