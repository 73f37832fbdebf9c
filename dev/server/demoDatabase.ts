import { DEMO_SPECIALIST } from '../constants';
import { createDemoContent } from '../demo';
import { DATABASE_URL, queryDatabase } from './database';
import { importContent, runServerCommand, type ServerSettings } from './serverBinary';

export async function createDemoSpecialist(settings: ServerSettings): Promise<void> {
  const { login, name, password } = DEMO_SPECIALIST;
  await runServerCommand(['specialist', 'create', login, '--name', name], settings, password);
}

/** Loads the demo content and the test login, unless the database already holds anybody's data. */
export async function loadDemoDataIfEmpty(settings: ServerSettings): Promise<void> {
  const rows = await queryDatabase(
    DATABASE_URL,
    'SELECT 1 FROM properties UNION ALL SELECT 1 FROM bank_offers UNION ALL SELECT 1 FROM specialists LIMIT 1',
  );
  if (rows.length > 0) return;
  console.log('Loading the demo data…');
  await importContent(createDemoContent(new Date()), settings);
  await createDemoSpecialist(settings);
}
