export const conversation = {
  specialist: 'Специалист',
  ownMessage: 'Вы: {{text}}',
  sending: 'Отправляем…',
  uploading: 'Загружаем: {{percent}}%',
  queued: 'Ждёт отправки',
  retry: 'Повторить',
  cancel: 'Отменить',
  edit: 'Изменить',
  refusals: {
    ended: 'Не отправлено',
    tooLarge: 'Не отправлено: файл слишком большой',
    unsupported: 'Не отправлено: файл не открывается. Приложите фото\u00a0или\u00a0PDF.',
    missing: 'Не отправлено: файла больше нет на телефоне, приложите его заново',
    limit: 'Не отправлено: в обращении слишком много сообщений или файлов. Создайте новое.',
    other: 'Не отправлено. Проверьте текст и файлы.',
  },
} as const;

export const composer = {
  placeholder: 'Сообщение',
  send: 'Отправить сообщение',
  attach: 'Приложить файл',
  hideSources: 'Скрыть выбор файла',
  sources: { camera: 'Камера', photoLibrary: 'Галерея', documents: 'PDF' },
  limits: 'До {{maxCount}} файлов по {{maxMegabytes}}\u00a0МБ. Геометки с фото удаляются.',
  longText: 'Сократите сообщение: {{length}} из {{max}} символов',
  tooManyFiles: 'В одном сообщении не больше {{maxCount}} файлов',
  rejectedFile: {
    empty: '«{{fileName}}» не приложен: файл пустой.',
    tooLarge: '«{{fileName}}» не приложен: файл больше {{maxMegabytes}}\u00a0МБ.',
    tooMany: '«{{fileName}}» не приложен: в сообщении уже {{maxCount}} файлов.',
  },
  otherRejectedFiles: 'Других пропущенных файлов: {{count}}.',
  cameraDenied: 'Нет доступа к камере. Разрешите его в настройках или выберите фото из галереи.',
  openSettings: 'Открыть настройки',
  pickFailed: 'Не удалось приложить файл. Повторите или выберите другой.',
} as const;

export const attachments = {
  photoFileName: 'Фото {{number}}.jpg',
  kilobytes: '{{size}}\u00a0КБ',
  megabytes: '{{size}}\u00a0МБ',
  open: 'Открыть файл {{fileName}}',
  remove: 'Убрать файл {{fileName}}',
  expired: 'Срок хранения истёк',
  downloadFailed: 'Не удалось загрузить файл. Проверьте связь и повторите.',
  openFailed: 'Не удалось открыть файл. Установите приложение для просмотра PDF.',
  followUp_one: '{{count}} файл отправим вслед за обращением',
  followUp_few: '{{count}} файла отправим вслед за обращением',
  followUp_many: '{{count}} файлов отправим вслед за обращением',
} as const;
