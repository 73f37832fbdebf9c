import type { Profile } from '@/features/profile';
import { pressButton } from '../interactions';
import type { Scene } from '../scene';

const profile: Profile = {
  name: 'Алексей',
  phone: '79000000000',
  birthDate: '1996-06-15',
  entryDate: '2021-09-01',
  participantNumber: '00001111222233334443',
  certificateNumber: '2611-00012342',
  regionCode: 'RU-KDA',
  knownSavingsRub: null,
  knownSavingsDate: null,
  isRepeatBuyer: false,
  isFamilyEligible: false,
};

const LONG_NAME = 'Константин Константинович Константинопольский-Преображенский';

export const scenes: Scene[] = [
  { name: 'more', path: '/more', records: { profile }, expectedText: /≈/ },
  { name: 'more-no-profile', path: '/more' },
  { name: 'more-long-name', path: '/more', records: { profile: { ...profile, name: LONG_NAME } } },
  { name: 'more-hotline', path: '/more', scrollToText: /Горячая линия/ },
  {
    name: 'more-hotline-no-dialer',
    path: '/more',
    interact: async (page) => {
      await page.evaluate('window.URL = undefined');
      await pressButton(page, 'Позвонить на горячую линию');
    },
    expectedText: /Наберите этот номер/,
  },
  { name: 'more-about', path: '/about', expectedText: 'Написать в ассоциацию' },
  { name: 'more-privacy', path: '/privacy' },
  { name: 'more-licenses', path: '/licenses' },
  { name: 'more-not-found', path: '/unknown/link' },
  { name: 'profile', path: '/profile', records: { profile }, expectedText: 'Краснодарский край' },
  { name: 'profile-blank', path: '/profile' },
  { name: 'profile-end', path: '/profile', records: { profile }, scrollToText: 'Удалить профиль' },
  {
    name: 'profile-errors',
    path: '/profile',
    interact: async (page) => {
      await page.getByLabel('Имя').fill('А');
      await page.getByLabel('Телефон').fill('8 900');
      await pressButton(page, 'Сохранить');
    },
    expectedText: /11 цифр/,
  },
  {
    name: 'profile-unsaved',
    path: '/profile',
    interact: async (page) => {
      await page.getByLabel('Имя').fill('Алексей');
      await pressButton(page, 'Назад');
    },
    expectedText: 'Выйти без сохранения?',
  },
  {
    name: 'profile-deletion',
    path: '/profile',
    records: { profile },
    interact: (page) => pressButton(page, 'Удалить профиль'),
  },
  {
    name: 'profile-deleted',
    path: '/profile',
    records: { profile },
    interact: async (page) => {
      await pressButton(page, 'Удалить профиль');
      await pressButton(page, 'Удалить все данные');
    },
    expectedText: /Заполните один раз/,
  },
];
