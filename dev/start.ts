// `npm run dev`: prepares the database, then runs the server and Expo until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO_SPECIALIST, EXPO_PORT, SERVER_PORT } from './constants';
import { EXPO_CLI_PATH } from './expoCli';
import { startSmtpReceiver } from './mail/smtpReceiver';
import { startOffersSource } from './offersSource';
import { DEV_DIRECTORY } from './paths';
import { checkDatabaseConnection, DATABASE_URL } from './server/database';
import { loadDemoDataIfEmpty } from './server/demoDatabase';
import { buildServer, runServerCommand, startServerProcess } from './server/serverBinary';

const SERVER_URL = `http://localhost:${SERVER_PORT}`;

const DATA_SETTINGS = {
  DATABASE_URL,
  FILE_STORE_URL: pathToFileURL(path.join(DEV_DIRECTORY, '.data', 'files')).href,
};

async function runDevEnvironment(): Promise<void> {
  await checkDatabaseConnection();
  await buildServer();
  await runServerCommand(['migrate'], DATA_SETTINGS);
  await loadDemoDataIfEmpty(DATA_SETTINGS);

  const offersSource = await startOffersSource({ port: 0 });
  const smtpReceiver = await startSmtpReceiver({
    port: 0,
    onMessage: ({ subject, text }) => console.log(`\nMail to specialists: ${subject}\n${text}`),
  });
  const server = await startServerProcess({
    ...DATA_SETTINGS,
    // All interfaces, like Metro, so that a phone on the same network reaches it.
    LISTEN_ADDRESS: `0.0.0.0:${SERVER_PORT}`,
    PUBLIC_URL: SERVER_URL,
    CORS_ALLOWED_ORIGINS: '*',
    OFFERS_SOURCE_URL: offersSource.url,
    SMTP_URL: smtpReceiver.url,
    MAIL_FROM: 'server@association.example',
    MAIL_TO: 'specialists@association.example',
  });

  console.log(`Browser preview: http://localhost:${EXPO_PORT}`);
  console.log(
    `Back office: ${SERVER_URL}/back-office (${DEMO_SPECIALIST.login} / ${DEMO_SPECIALIST.password})`,
  );

  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--offline', '--port', String(EXPO_PORT)],
    {
      cwd: DEV_DIRECTORY,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_BONJOUR: '0', ...process.env },
      stdio: 'inherit',
    },
  );

  await Promise.race([
    once(expo, 'exit'),
    server.exited,
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  expo.kill();
  await Promise.all([server.stop(), smtpReceiver.stop(), offersSource.stop()]);
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
