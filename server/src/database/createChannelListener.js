import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, QUERY_TIMEOUT_MS } from './connectDatabase.js';

/**
 * Receives the notifications of `channel` on a connection outside the pool. PostgreSQL keeps none
 * for a disconnected listener, so `onConnect` runs on each new connection, to catch up.
 */
export const createChannelListener = (databaseUrl, { channel, onPayload, onConnect, logger }) => {
  let client = null;

  const connect = async () => {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'listener connection lost'));
    client.on('notification', ({ payload }) => onPayload(payload));
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    await onConnect();
  };

  const close = async () => {
    await client?.end();
    client = null;
  };

  /** Connects, or tests the open connection. After a failure, the next call connects again. */
  const maintainConnection = async () => {
    try {
      await (client ? client.query('SELECT') : connect());
    } catch (error) {
      logger.warn({ err: error }, 'listener is disconnected');
      await close();
    }
  };

  return { maintainConnection, close };
};
