export const regions = {
  title: 'Регион',
  searchPlaceholder: 'Найти регион',
  notFound: {
    title: 'Регион не найден',
    message: 'Введите название области, края или республики.',
  },
} as const;
