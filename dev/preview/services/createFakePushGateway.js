import { toKstDateTime } from '@buzzerlog/common/kstDate';
import { createPushGateway } from '../../../mobile/src/api/pushGateway';
import { isLive, STALE_AFTER_MS } from '../../../mobile/src/features/liveScore/liveRules';
import { emitPanelEvent } from '../panelEvents';

const REPORT_INTERVAL_MS = 2000;

/**
 * A `PushGateway` that plays scripted games. It also passes each call to the production gateway, so
 * the scores that the dev backend imports reach the preview too.
 */
export const createFakePushGateway = (apiUrl, network) => {
  const backendGateway = createPushGateway({ apiUrl, platform: 'android' });
  let listeners;
  let isOnline = true;
  // The first of `reports` is the current one.
  let script = null;
  let reportTimer;

  network.subscribe((value) => {
    isOnline = value;
  });

  // Offline mode drops only new connections, so an open socket's events are dropped here.
  const emitFixture = (fixture) => isOnline && listeners.onFixture(fixture);

  const stopScript = () => {
    clearTimeout(reportTimer);
    script = null;
    emitPanelEvent('scriptChanged', null);
  };

  const playScript = ({ reports, isStale = false }) => {
    const [report] = reports;
    const dateTime = toKstDateTime(Date.now() - (isStale ? STALE_AFTER_MS : 0));
    stopScript();
    emitFixture({ ...report, [isLive(report) ? 'reportedAt' : 'endedAt']: dateTime });

    // The game pauses while it is stale or the preview is offline.
    const nextReports = isStale || !isOnline ? reports : reports.slice(1);
    if (nextReports.length > 0) {
      script = { reports, isStale };
      reportTimer = setTimeout(
        () => playScript({ reports: nextReports, isStale }),
        REPORT_INTERVAL_MS,
      );
      emitPanelEvent('scriptChanged', script);
    }
  };

  return {
    ...backendGateway,
    setListeners: (newListeners) => {
      listeners = newListeners;
      backendGateway.setListeners({
        ...listeners,
        onFixture: (fixture) => script === null && emitFixture(fixture),
      });
    },
    stopLive: () => {
      // A refresh in mid-game restores the backend's fixture, which ends the watch.
      if (script) {
        playScript(script);
      }
      return backendGateway.stopLive();
    },
    disconnect: () => {
      stopScript();
      backendGateway.disconnect();
    },

    playGame: (reports) => playScript({ reports }),
    setStale: (isStale) => playScript({ ...script, isStale }),
    skipToFinal: () => playScript({ reports: script.reports.slice(-1) }),
  };
};
