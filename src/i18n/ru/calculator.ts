const form = {
  price: 'Стоимость жилья',
  pricePlaceholder: '0',
  priceErrors: {
    invalid_format: 'Введите сумму цифрами',
    out_of_range: 'Укажите сумму от {{min}} до {{max}}',
  },
  openProperty: 'Открыть новостройку: {{name}}',
  birthDate: 'Дата рождения',
  entryDate: 'Дата включения в НИС',
  entryDateShort: 'Включение в НИС',
  narrowDatePlaceholder: 'дд.мм.гггг',
  bank: 'Банк',
  bestOffer: 'Лучшее предложение',
  bestOfferDescription: 'С наименьшей доплатой',
  expiredOfferHint: 'Выбранное предложение больше не действует, поэтому показываем лучшее.',
  familyOfferHint: 'Чтобы считать по семейной ставке, включите её в разделе «Уточнить расчёт».',
  refine: 'Уточнить расчёт',
  knownSavings: 'Точная сумма накоплений',
  knownSavingsPlaceholder: 'Если знаете',
  knownSavingsHint: 'Остаток на вашем накопительном счёте',
  knownSavingsDateHint: 'Указана {{date}}',
  knownSavingsRequiredHint: 'Нужна для повторной покупки. Если накоплений нет, укажите\u00A00',
  knownSavingsErrors: {
    invalid_format: 'Введите сумму цифрами',
    out_of_range: 'Укажите сумму не больше {{max}}',
  },
  repeatBuyer: 'Это повторная покупка по НИС',
  repeatBuyerDescription: 'Прежние накопления уже потрачены',
  familyRate: 'Есть право на семейную ипотеку',
  familyRateDescription: 'Учтём семейные ставки банков',
  refinementsNote: 'Уточнения хранятся в профиле на этом телефоне и действуют в каталоге.',
} as const;

const status = {
  incomplete: {
    title: 'Узнайте, сколько нужно доплатить',
    message:
      'Укажите стоимость жилья и две даты — расчёт появится сам. Эти данные остаются на телефоне.',
  },
  overAge: {
    title: 'Ограничение по возрасту',
    message_one:
      'Военную ипотеку нужно погасить до {{count}}\u00A0года. Юрист подскажет, что делать.',
    message: 'Военную ипотеку нужно погасить до {{count}}\u00A0лет. Юрист подскажет, что делать.',
    action: 'Спросить юриста',
  },
  savingsRequired: {
    title: 'Укажите сумму накоплений',
    message: 'При повторной покупке их нельзя оценить по стажу: прежние взносы уже потрачены.',
    action: 'Указать накопления',
  },
  noEligibleOffers: {
    title: 'Нет подходящих предложений',
    message:
      'Сейчас действуют только льготные программы. Если у вас есть право на семейную ипотеку, отметьте это в разделе «Уточнить расчёт».',
  },
  requestFailed: 'Не удалось загрузить условия. Проверьте связь и повторите попытку.',
  missing: {
    title: 'Расчёта пока нет',
    message: 'Заполните калькулятор — подробности появятся здесь.',
  },
} as const;

const result = {
  ownFundsNeeded: 'Нужно доплатить',
  noOwnFundsNeeded: 'Доплата не нужна',
  savings: 'Накопления НИС',
  loan: 'Кредит',
  ownFunds: 'Собственные средства',
  approximate: '≈\u00A0{{amount}}',
  monthlyPayment: '{{amount}} в месяц',
  paidByState: 'платит государство, пока\u00A0вы\u00A0служите',
  noLoan: 'Кредит не нужен: накоплений хватает. На счёте останется {{amount}}.',
  estimatedSavings: 'Накопления оценены по стажу и\u00A0могут\u00A0быть\u00A0меньше',
  knownSavings: 'Сумму накоплений вы указали {{date}}',
  enterSavings: 'Указать точно',
  changeSavings: 'Изменить',
  disclaimer: 'Предварительный расчёт, не предложение банка.',
  schemeYear: 'Учтён накопительный взнос за {{year}}\u00A0год.',
  limits: {
    downPayment:
      'Банк требует первый взнос от\u00A0{{percent}} — это {{downPayment}}, а накоплений меньше.',
    bankLimit: 'Этот банк выдаёт по военной ипотеке не больше {{maxLoan}}.',
    age_one:
      'Кредит нужно погасить до {{count}}\u00A0года, а за {{term}} взносы государства покроют не больше {{maxLoan}}.',
    age: 'Кредит нужно погасить до {{count}}\u00A0лет, а за {{term}} взносы государства покроют не больше {{maxLoan}}.',
    contribution:
      'При ставке {{rate}} взносов государства хватает на кредит не больше {{maxLoan}}.',
  },
  eligibility: {
    title: 'Право на кредит появляется через {{duration}} участия\u00A0в\u00A0НИС',
    message:
      'У вас — с {{date}}\u00A0года, а расчёт сделан на\u00A0сегодня. Участникам боевых действий ждать не\u00A0нужно.',
  },
} as const;

const terms = {
  title: 'Условия кредита',
  maxLoan: 'Максимальный кредит',
  term: 'Срок',
  monthlyPayment: 'Платёж в месяц',
  overpayment: 'Переплата',
  chart: 'Остаток долга по годам',
  balanceInYear: 'Остаток долга в {{year}} году —',
  chartValue: '{{year}} год: {{amount}}',
} as const;

const notes = {
  title: 'Важно знать',
  costsTitle: 'Что НИС не оплачивает',
  costs:
    'Оценку жилья (от 3\u00A0000 до 12\u00A0000\u00A0₽), страховку (0,1–0,3% в год), госпошлину за регистрацию (4\u00A0000\u00A0₽), услуги риелтора и нотариуса.',
  dischargeTitle: 'Если уволиться досрочно',
  discharge:
    'Государство платит, только пока вы служите: остаток кредита придётся гасить самим. Право на накопления возникает после 20\u00A0лет выслуги или после 10\u00A0лет при увольнении по льготным основаниям. Без него полученные от государства деньги нужно вернуть.',
} as const;

const budget = {
  properties: 'Новостройки до {{price}}',
  withoutOwnFunds: 'Без доплаты',
  withOwnFunds: 'С доплатой до {{amount}}',
  saveDatesTitle: 'Сохранить даты в профиле?',
  replaceDatesTitle: 'Заменить даты в профиле?',
  saveDatesMessage:
    'По ним каталог покажет доплату за каждую квартиру. Профиль хранится только на этом телефоне.',
  saveDates: 'Сохранить даты',
  saveDatesAndOpen: 'Сохранить и открыть каталог',
  datesSaved: 'Даты сохранены в профиле',
} as const;

const comparison = {
  title: 'Сравнение банков',
  open: 'Сравнить банки',
  summary: 'Жильё за {{price}} · условия\u00A0на\u00A0{{date}}',
  offerColumn: 'Банк и условия',
  ownFundsColumn: 'Доплата',
  best: 'Выгоднее всего',
  selected: 'Выбран',
  offerTerms: '{{rate}} · первый взнос от\u00A0{{percent}}',
  familyOfferTerms: '{{rate}}, семейная · взнос от\u00A0{{percent}}',
  loanTerms: 'Кредит {{loan}} на {{term}}, переплата\u00A0{{overpayment}}',
  noLoan: 'Без кредита',
  sameOwnFunds: 'столько же',
  hint: 'Нажмите на банк, чтобы выбрать его.',
} as const;

const schedule = {
  title: 'График платежей',
  yearBalance: 'Долг на конец года',
  repaid: 'Погашен',
  yearColumn: 'Год',
  month: 'Месяц',
  principal: 'В счёт долга',
  interest: 'Проценты',
  balance: 'Остаток',
  total: 'Итого',
  rowLabel: '{{period}}: в счёт долга {{principal}}, проценты {{interest}}, остаток {{balance}}',
  assumption: 'Суммы в рублях, если взять кредит {{date}}\u00A0года.',
  empty: { title: 'Платежей нет', message: 'В этом расчёте жильё покупается без кредита.' },
} as const;

const saved = {
  title: 'Сохранённые расчёты',
  detailTitle: 'Сохранённый расчёт',
  save: 'Сохранить расчёт',
  open: 'Сохранён · открыть',
  savedToast: 'Расчёт сохранён',
  price: 'Жильё за {{price}}',
  date: 'Дата расчёта',
  recalculate: 'Пересчитать',
  lowerToday: 'На сегодняшних условиях доплата меньше на\u00A0{{amount}}.',
  higherToday: 'На сегодняшних условиях доплата больше на\u00A0{{amount}}.',
  deleteLabel: 'Удалить расчёт на {{price}}',
  deleteTitle: 'Удалить расчёт?',
  deleteMessage: 'Расчёт для жилья за {{price}} нельзя будет восстановить.',
  confirmDelete: 'Удалить',
  deletedToast: 'Расчёт удалён',
  empty: {
    title: 'Сохранённых расчётов нет',
    message: 'Сохраняйте расчёты в калькуляторе, чтобы сравнить варианты и вернуться к ним позже.',
  },
  notFound: {
    title: 'Расчёт не найден',
    message: 'Он удалён или сохранён на другом телефоне.',
    action: 'Все расчёты',
  },
} as const;

export const calculator = {
  title: 'Калькулятор',
  open: 'Открыть калькулятор',
  offerName: '{{bankName}} · {{rate}}',
  share: 'Поделиться расчётом',
  shareTitle: 'Расчёт военной ипотеки на {{date}} года',
  shareSource: 'Приложение «Дом в строю»',
  requestHelp: { title: 'Помощь с оформлением', subtitle: 'Бесплатно, до самой сделки' },
  form,
  status,
  result,
  terms,
  notes,
  budget,
  comparison,
  schedule,
  saved,
} as const;
