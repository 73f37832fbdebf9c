import { profileRecord } from '@/features/profile';
import { createPhone } from './phone';
import { createFakeServer } from './servers';

/** Creates a fake server that holds `data`, and a phone whose profile has the fields of `profile`. */
export async function createPhoneWithFakeServer({ profile, ...data } = {}) {
  const server = await createFakeServer(data);
  const phone = await createPhone(server);
  if (profile) phone.writeRecord(profileRecord, { ...profileRecord.defaultValue, ...profile });
  return { server, phone };
}

/** Launches the app at `url`; `options` are those of `createPhoneWithFakeServer`. */
export async function launchWithFakeServer(url: string, options = {}) {
  const { server, phone } = await createPhoneWithFakeServer(options);
  return { server, phone, app: await phone.launchApp(url) };
}
