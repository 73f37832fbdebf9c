import {
  enterText,
  fireEvent,
  launchWithFakeServer,
  PDF_CONTENT,
  pressButton,
  screen,
  userEvent,
  waitFor,
} from '.';

export const QUESTION = 'Можно ли сдавать квартиру в аренду?';
export const QUESTION_FORM_URL = '/help-requests/new?type=lawyer';

/** Fills in the open lawyer form, as on a first request. */
export async function fillQuestionForm(question = QUESTION) {
  await enterText('Как к вам обращаться', 'Алексей');
  await enterText('Телефон', '8 (900) 000-00-00');
  await enterText('Ваш вопрос', question);
  const consentCheckbox = screen.queryByRole('checkbox', { name: /Даю согласие/ });
  if (consentCheckbox) await userEvent.press(consentCheckbox);
}

export async function submitQuestion(question = QUESTION) {
  await fillQuestionForm(question);
  await pressButton('Отправить');
}

export async function sendMessage(text: string) {
  await enterText('Сообщение', text);
  await pressButton('Отправить сообщение');
}

/** A retry hides the button for a moment, which would interrupt a press that takes time. */
export async function cancelReply() {
  await waitFor(() => fireEvent.press(screen.getByRole('button', { name: 'Отменить' })));
}

export async function attachPdf(phone, fileName = 'Скан.pdf', bytes = Buffer.from(PDF_CONTENT)) {
  const file = { fileName, contentType: 'application/pdf', bytes };
  phone.services.attachmentFiles.host.selectFiles.mockResolvedValueOnce([file]);
  await pressButton('Приложить файл');
  await pressButton('PDF');
}

/** Opens the screen of `request`, the only one on a fake server. */
export async function openRequest(request) {
  const url = `/help-requests/${request.id}`;
  const { server, phone } = await launchWithFakeServer(url, { helpRequests: [request] });
  await screen.findByRole('header', { name: /Обращение №/ });
  return { server, phone, url };
}
