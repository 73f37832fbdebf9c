export const more = {
  profile: {
    prompt: 'Заполните один раз для\u00a0расчётов и обращений',
    membership: 'В НИС {{duration}}',
    underMonth: 'меньше месяца',
    estimate: '≈\u00a0{{amount}}',
  },
  lookups: 'Проверить статус',
  calculations: 'Сохранённые расчёты',
  favorites: 'Избранное',
  offers: 'Предложения банков',
  notFound: {
    title: 'Такой страницы нет',
    message: 'Возможно, ссылка устарела или в ней опечатка.',
    action: 'Открыть каталог',
  },
} as const;
