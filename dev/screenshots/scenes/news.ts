import { faults } from '../../fakeServer';
import type { Scene } from '../scene';

const ARTICLE_PATH = '/news/purchase-steps';

export const scenes: Scene[] = [
  { name: 'news-list', path: '/news', expectedText: /свидетельств/i },
  { name: 'news-loading', path: '/news', faults: { '/news': faults.stall } },
  { name: 'news-empty', path: '/news', data: { news: [] }, expectedText: 'Новостей пока нет' },
  {
    name: 'news-error',
    path: '/news',
    faults: { '/news': faults.serverError },
    expectedText: 'Повторить',
  },
  {
    name: 'news-offline',
    path: '/news',
    interact: async (page, server) => {
      await page.waitForFunction(() => JSON.stringify(localStorage).includes('purchase-steps'));
      server.setFault('/news', faults.offline);
      await page.reload();
    },
    expectedText: /Данные от/,
  },
  { name: 'news-article', path: ARTICLE_PATH, expectedText: 'Остались вопросы?' },
  { name: 'news-article-end', path: ARTICLE_PATH, scrollToText: 'Остались вопросы?' },
  {
    name: 'news-article-no-image',
    path: '/news/register-entry',
    expectedText: 'Остались вопросы?',
  },
  { name: 'news-article-loading', path: ARTICLE_PATH, faults: { '/news': faults.stall } },
  {
    name: 'news-article-unreachable',
    path: ARTICLE_PATH,
    faults: { '/': faults.offline },
    expectedText: 'Повторить',
  },
  { name: 'news-article-missing', path: '/news/unknown', expectedText: 'Статья недоступна' },
];
