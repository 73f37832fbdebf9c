export const news = {
  share: 'Поделиться',
  empty: {
    title: 'Новостей пока нет',
    message: 'Здесь появятся статьи о НИС и\u00A0военной\u00A0ипотеке.',
  },
  missing: {
    title: 'Статья недоступна',
    message: 'Возможно, её сняли с публикации.',
    action: 'Все новости',
  },
  askLawyer: {
    title: 'Остались вопросы?',
    subtitle: 'Юрист ответит бесплатно',
  },
} as const;
