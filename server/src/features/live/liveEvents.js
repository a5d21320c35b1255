export const LIVE_EVENT_CHANNEL = 'live_events';

/**
 * Sends `event` to every server process when `transaction` commits. PostgreSQL delivers events in
 * commit order. `event.type` is a key of EVENT_HANDLERS in socketRooms.js.
 */
export const publishEvent = (transaction, event) =>
  transaction.query('SELECT pg_notify($1, $2)', [LIVE_EVENT_CHANNEL, JSON.stringify(event)]);
