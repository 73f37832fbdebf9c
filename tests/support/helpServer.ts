import { createPhone, createRealServer, pressButton, registerCleanup, screen, waitFor } from '.';
import { randomUUID } from 'node:crypto';
import { DEMO_SPECIALIST } from '../../dev/constants';
import { startSmtpReceiver } from '../../dev/mail/smtpReceiver';
import { queryDatabase } from '../../dev/server/database';
import { createDemoSpecialist } from '../../dev/server/demoDatabase';
import { submitQuestion } from './help';

/** Launches the app on the Help tab against the real server and an SMTP receiver. */
export async function launchWithRealServer() {
  const subjects: string[] = [];
  const receiver = await startSmtpReceiver({
    port: 0,
    onMessage: ({ subject }) => subjects.push(subject.replace(/\s/g, ' ')),
  });
  registerCleanup(receiver.stop);
  const server = await createRealServer({
    settings: {
      SMTP_URL: receiver.url,
      MAIL_FROM: 'app@example.org',
      MAIL_TO: 'specialists@example.org',
      PUBLIC_URL: 'https://api.example.org',
    },
  });
  const phone = await createPhone(server);
  await phone.launchApp('/help');

  const queryRows = (sql: string) => queryDatabase(server.databaseUrl, sql);

  /** Resolves, once the outbox is empty, to the subjects of all the mail that has been sent. */
  async function listMailSubjects() {
    await waitFor(async () => expect(await queryRows('SELECT 1 FROM mail_outbox')).toEqual([]));
    return subjects;
  }

  return { server, phone, queryRows, listMailSubjects };
}

/** Leaves the app on the screen of request number 1001, which it has just sent. */
export async function launchWithSentRequest() {
  const context = await launchWithRealServer();
  await pressButton('Вопрос юристу');
  await submitQuestion();
  await screen.findByText('Обращение № 1001');
  return context;
}

/** Returns a specialist who acts on request number 1001 through the back office's forms. */
export async function signInSpecialist(server) {
  await createDemoSpecialist(server.settings);
  const { login, password } = DEMO_SPECIALIST;
  const headers = { 'Sec-Fetch-Site': 'same-origin', Cookie: '' };

  async function postForm(path: string, body: string | FormData) {
    const typeHeader = typeof body === 'string' && {
      'Content-Type': 'application/x-www-form-urlencoded',
    };
    const response = await fetch(`${server.url}/back-office${path}`, {
      method: 'POST',
      headers: { ...headers, ...typeHeader },
      body,
      redirect: 'manual',
    });
    expect(response.status).toBe(303);
    return response;
  }

  const response = await postForm('/sign-in', `login=${login}&password=${password}`);
  headers.Cookie = response.headers.get('Set-Cookie').split(';')[0];

  return {
    /** `states` starts with the current state. */
    async changeState(...states: string[]) {
      for (const [index, nextState] of states.slice(1).entries()) {
        await postForm(
          '/requests/1001/state',
          `expectedState=${states[index]}&nextState=${nextState}`,
        );
      }
    },
    async sendReply(text: string) {
      const form = new FormData();
      form.set('formId', randomUUID());
      form.set('text', text);
      await postForm('/requests/1001/replies', form);
    },
    eraseRequest: () => postForm('/requests/1001/erase', ''),
  };
}
