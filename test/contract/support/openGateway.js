import { register } from 'node:module';
import { waitUntil } from '../../server/support/waitUntil.js';

register('./mobileModuleHooks.js', import.meta.url);
const { createPushGateway } = await import('../../../mobile/src/api/pushGateway.js');

/**
 * Connects the app's production gateway for the test `context`. `events` has a line for each
 * listener call: `connect`, `refused`, or a fixture such as `live 44-61`.
 */
export const openGateway = (context, server, token) => {
  const events = [];
  const gateway = createPushGateway({ apiUrl: server.url, platform: 'android' });
  gateway.setListeners({
    onConnect: () => events.push('connect'),
    onFixture: ({ status, homeScore, awayScore }) =>
      events.push(`${status} ${homeScore}-${awayScore}`),
    onRefused: () => events.push('refused'),
  });
  gateway.connect(token);
  context.after(gateway.disconnect);

  /** Resolves to the first `eventCount` events. */
  const waitForEvents = async (eventCount) => {
    await waitUntil(() => events.length >= eventCount);
    return events.slice(0, eventCount);
  };
  return { gateway, waitForEvents };
};
