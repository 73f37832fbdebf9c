export const shell = {
  renderError: {
    title: 'Не удалось открыть экран',
    description:
      'Ваши данные сохранены. Повторите попытку, а если не поможет — перезапустите приложение.',
  },
} as const;
