import { purgeSessions } from '../auth/sessionQueries.js';
import { purgeSignInHistory } from '../auth/signInCodeQueries.js';
import { purgeInvites } from '../invite/inviteQueries.js';

export const purgeExpiredRows = async (database) => {
  await purgeSignInHistory(database);
  await purgeSessions(database);
  await purgeInvites(database);
};
