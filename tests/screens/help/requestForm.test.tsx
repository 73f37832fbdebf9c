import {
  act,
  buildProperty,
  createProblemResponse,
  enterText,
  fireEvent,
  launchWithFakeServer,
  pressButton,
  screen,
  userEvent,
} from '../../support';
import { fillQuestionForm, QUESTION_FORM_URL, submitQuestion } from '../../support/help';
import { profileRecord } from '@/features/profile';

const PHONE_ERROR = /Введите номер из 11 цифр/;

const getSubmitButton = () => screen.getByRole('button', { name: 'Отправить' });

describe('validation', () => {
  test('an incomplete phone is reported only after the field is left', async () => {
    await launchWithFakeServer(QUESTION_FORM_URL);

    await userEvent.type(await screen.findByLabelText('Телефон'), '8 900 00', { skipBlur: true });
    expect(screen.queryByText(PHONE_ERROR)).toBeNull();

    await act(async () => fireEvent(screen.getByLabelText('Телефон'), 'blur'));
    expect(screen.getByText(PHONE_ERROR)).toBeVisible();
  });

  test('Submit is disabled without consent and says why', async () => {
    await launchWithFakeServer(QUESTION_FORM_URL);
    await fillQuestionForm();

    await userEvent.press(screen.getByRole('checkbox', { checked: true }));

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('Отметьте согласие в конце формы')).toBeVisible();
  });

  test('the minimum length applies only to a lawyer question', async () => {
    await launchWithFakeServer(QUESTION_FORM_URL);
    await fillQuestionForm('Можно');

    await pressButton('Ипотека');

    expect(getSubmitButton()).toBeEnabled();
    expect(screen.queryByText('Напишите не меньше 10 символов')).toBeNull();
  });

  test("the server's field error reopens the form at that field", async () => {
    const { server } = await launchWithFakeServer(QUESTION_FORM_URL);
    server.setFault('/help-requests', {
      response: createProblemResponse(422, 'validation_failed', { phone: 'invalid_format' }),
    });

    await submitQuestion('Текст не потерян');

    expect(await screen.findByText('Проверьте номер телефона')).toBeVisible();
    expect(screen.getByLabelText('Ваш вопрос')).toHaveDisplayValue('Текст не потерян');
  });
});

describe('a second request', () => {
  beforeEach(async () => {
    const { phone } = await launchWithFakeServer(QUESTION_FORM_URL);
    await submitQuestion();
    await screen.findByText('Обращение отправлено');
    await phone.launchApp(QUESTION_FORM_URL);
    await screen.findByLabelText('Ваш вопрос');
  });

  test('has the name and the phone filled in', () => {
    expect(screen.getByLabelText('Как к вам обращаться')).toHaveDisplayValue('Алексей');
    expect(screen.getByLabelText('Телефон')).toHaveDisplayValue('+7 900 000-00-00');
  });

  test('does not ask for consent again', () => {
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

test("a request with other contact details does not replace the profile's", async () => {
  const profile = { name: 'Алексей Петров', phone: '79161234567' };
  const { phone } = await launchWithFakeServer(QUESTION_FORM_URL, { profile });

  await submitQuestion();

  await screen.findByText('Обращение отправлено');
  expect(phone.readRecord(profileRecord)).toMatchObject(profile);
});

describe('drafts', () => {
  test('a draft from a link that repeats propertyId survives a relaunch', async () => {
    const { phone } = await launchWithFakeServer(`${QUESTION_FORM_URL}&propertyId=a&propertyId=b`);
    await enterText('Ваш вопрос', 'Начало');

    await phone.launchApp('/help');

    expect(await screen.findByText('Начало')).toBeVisible();
  });

  test('a half-written form reopens from the list after the app is killed', async () => {
    const { phone } = await launchWithFakeServer(QUESTION_FORM_URL);
    await enterText('Ваш вопрос', 'Начало');

    await phone.launchApp('/help');
    await pressButton(/Черновик/);

    expect(await screen.findByLabelText('Ваш вопрос')).toHaveDisplayValue('Начало');
  });

  test('opening the same topic again resumes its half-written form', async () => {
    const { phone } = await launchWithFakeServer(QUESTION_FORM_URL);
    await enterText('Ваш вопрос', 'Начало');

    await phone.launchApp(QUESTION_FORM_URL);

    expect(await screen.findByLabelText('Ваш вопрос')).toHaveDisplayValue('Начало');
  });

  test('leaving a half-written form says where the draft is', async () => {
    await launchWithFakeServer(QUESTION_FORM_URL);
    await enterText('Ваш вопрос', 'Начало');

    await pressButton('Назад');

    expect(await screen.findByText('Черновик сохранён в разделе «Помощь»')).toBeOnTheScreen();
  });

  test('leaving a form without typing keeps no draft', async () => {
    await launchWithFakeServer('/help');
    await pressButton('Вопрос юристу');
    await act(async () => fireEvent(screen.getByLabelText('Телефон'), 'blur'));
    await pressButton('Повторная');

    await pressButton('Назад');

    expect(await screen.findByText('Обращений пока нет')).toBeVisible();
  });

  test('a deleted draft leaves the list', async () => {
    await launchWithFakeServer('/help');
    await pressButton('Вопрос юристу');
    await enterText('Ваш вопрос', 'Начало');

    await pressButton('Удалить черновик');
    await pressButton('Удалить');

    expect(await screen.findByText('Обращений пока нет')).toBeVisible();
  });
});

describe('the property', () => {
  test('is attached when the form opens from its screen', async () => {
    await launchWithFakeServer('/property/lipovy-park', { properties: [buildProperty()] });

    await pressButton('Получить помощь');

    expect(await screen.findByRole('button', { name: /^ЖК «Липовый парк», от/ })).toBeVisible();
  });

  test('is sent after it is selected in the picker', async () => {
    const { server } = await launchWithFakeServer(QUESTION_FORM_URL, {
      properties: [buildProperty()],
    });

    await pressButton('Выбрать новостройку');
    await pressButton(/Липовый парк/);
    await submitQuestion();

    await screen.findByText('Обращение отправлено');
    expect(server.data.helpRequests).toMatchObject([{ propertyId: 'lipovy-park' }]);
  });
});
