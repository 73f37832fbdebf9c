export const map = {
  loading: 'Загружаем карту',
  cluster_one: '{{count}} новостройка',
  cluster_few: '{{count}} новостройки',
  cluster_many: '{{count}} новостроек',
  cluster_other: '{{count}} новостройки',
  failure: {
    title: 'Карта не загрузилась',
    message: 'Те же новостройки есть в списке.',
    showList: 'Показать список',
  },
  location: {
    button: 'Моё местоположение',
    denied: 'Нет доступа к геопозиции. Разрешить его можно в настройках телефона',
    unavailable: 'Не удалось определить местоположение',
  },
} as const;
