import { DEFAULT_SETTINGS } from '../../../mobile/src/features/settings/settingsSlice';
import { createFakeServices } from './fakes/createFakeServices';
import { startServer } from './startServer';

const storeValue = (database, key, value) => database.textsByKey.set(key, JSON.stringify(value));

const storeAttendance = (database, attendance) => {
  storeValue(database, `attendance:${attendance.id}`, attendance);
  attendance.companionIds.forEach((id) =>
    storeValue(database, `companion:${id}`, { id, name: id }),
  );
  attendance.foodIds.forEach((id) => storeValue(database, `food:${id}`, { id, name: id }));
};

/**
 * Returns `{ services, server }` for one phone. By default its user has picked jkj, and its backend
 * is a new fake with `fixtures`. `settings: null` is a fresh install.
 */
export const createDevice = async ({
  fixtures,
  server: sharedServer,
  attendances = [],
  settings = {},
  language = 'en',
  now = '2027-01-08T12:00:00+09:00',
} = {}) => {
  const server = sharedServer ?? (await startServer(fixtures));
  const services = createFakeServices({ apiUrl: server.url, language, now });
  if (settings !== null) {
    storeValue(services.database, 'schemaVersion', 1);
    storeValue(services.database, 'settings', {
      ...DEFAULT_SETTINGS,
      myTeamId: 'jkj',
      language,
      ...settings,
    });
  }
  attendances.forEach((attendance) => storeAttendance(services.database, attendance));
  return { services, server };
};

/** Returns the stored values whose key has the prefix `${type}:`. */
export const readStoredCollection = ({ services }, type) =>
  [...services.database.textsByKey]
    .filter(([key]) => key.startsWith(`${type}:`))
    .map(([, text]) => JSON.parse(text));
