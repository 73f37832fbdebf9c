export const ui = {
  back: 'Назад',
  cancel: 'Отмена',
  clear: 'Очистить',
  close: 'Закрыть',
  done: 'Готово',
  loading: 'Загрузка',
  datePlaceholder: 'ДД.ММ.ГГГГ',
  openCalendar: '{{label}}: выбрать в календаре',
  unreadBadge: 'Непрочитанных: {{badge}}',
  tabs: {
    catalog: 'Каталог',
    calculator: 'Калькулятор',
    help: 'Помощь',
    news: 'Новости',
    more: 'Ещё',
  },
  timeline: {
    done: 'пройдено',
    current: 'текущий этап',
    attention: 'требует вашего внимания',
    upcoming: 'впереди',
  },
} as const;
