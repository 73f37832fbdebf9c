export const network = {
  retry: 'Повторить',
  refresh: 'Обновить',
  loading: 'Загрузка',
  offlineBanner: 'Нет связи. Данные от {{date}}',
  unreachable: {
    title: 'Нет связи',
    description: 'Проверьте подключение к интернету и повторите попытку.',
  },
  serverError: {
    title: 'Сервис временно недоступен',
    description: 'Не удалось загрузить данные. Повторите попытку чуть позже.',
  },
} as const;
