export const network = {
  retry: 'Повторить',
  refresh: 'Обновить',
  refreshing: 'Обновляем…',
  offlineBanner: 'Нет связи. Данные от\u00A0{{date}}',
  unreachable: {
    title: 'Нет связи',
    message: 'Проверьте подключение к интернету и повторите попытку.',
  },
  serverError: {
    title: 'Сервис временно недоступен',
    message: 'Не удалось загрузить данные. Повторите попытку чуть позже.',
  },
} as const;
