import { attachments, composer, conversation } from './conversation';
import { form } from './form';
import { guides } from './guides';
import { request } from './request';

export const help = {
  title: 'Помощь',
  types: {
    mortgage: 'Помощь с ипотекой',
    repeat: 'Повторная ипотека',
    lawyer: 'Вопрос юристу',
    unknown: 'Обращение',
  },
  typeDescriptions: {
    mortgage: 'Документы и сопровождение',
    repeat: 'Как оформить второй раз',
    lawyer: 'Жильё и споры по НИС',
  },
  states: {
    draft: 'Черновик',
    queued: 'В очереди на отправку',
    refused: 'Не отправлено',
    sent: 'Отправлено',
    in_review: 'На рассмотрении',
    in_progress: 'В работе',
    documents_needed: 'Нужны документы',
    completed: 'Завершено',
    closed: 'Закрыто',
    unknown: 'Статус изменился',
  },
  list: {
    title: 'Мои обращения',
    emptyTitle: 'Обращений пока нет',
    emptyMessage: 'Выберите тему выше: это бесплатно.\nОтвет специалиста появится здесь.',
    numberAndTime: '№\u00a0{{number}} · {{time}}',
    draftTime: 'Изменён {{time}}',
    sending: 'Отправляем…',
    queued: 'Отправим, когда появится связь',
    refused: 'Проверьте обращение и отправьте ещё раз',
    unsentReply: {
      queued: 'Сообщение ждёт отправки',
      refused: 'Сообщение не отправлено',
    },
    noText: 'Заявка на консультацию',
    unread: 'есть обновления',
  },
  attachments,
  composer,
  conversation,
  form,
  guides,
  request,
} as const;
