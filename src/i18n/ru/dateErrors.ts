const commonErrors = {
  required: 'Укажите дату',
  invalid_format: 'Проверьте дату: ДД.ММ.ГГГГ',
  in_future: 'Эта дата ещё не наступила',
} as const;

export const dateErrors = {
  birthDate: { ...commonErrors, out_of_range: 'Проверьте год: в НИС включают с 18 лет' },
  entryDate: { ...commonErrors, out_of_range: 'Не раньше вашего 18-летия' },
} as const;
