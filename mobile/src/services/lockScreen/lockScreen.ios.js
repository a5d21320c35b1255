import { Linking, NativeModules } from 'react-native';
import { cancelScheduledReminder, dismissReminder, scheduleReminder } from './tipoffReminder';

/** The lock-screen score as a Live Activity. docs/game-day.md describes the methods. */
export const createLockScreen = () => {
  const { LiveScoreBridge } = NativeModules;
  return {
    isAllowed: () => LiveScoreBridge.isAllowed(),

    showScore: async ({ fixtureId, staleAt, scoreboard }) => {
      const isShown = await LiveScoreBridge.showScore(
        JSON.stringify({ fixtureId, staleAt, scoreboard }),
      );
      if (isShown) {
        await dismissReminder();
      }
      return isShown;
    },

    hideScore: () => LiveScoreBridge.hideScore(),

    scheduleStart: async (content) => {
      await cancelScheduledReminder();
      if (content && content.tipoffAt > Date.now()) {
        await scheduleReminder(content);
      }
    },

    // Without APNs, iOS neither starts a Live Activity nor runs JavaScript for one.
    getAutoStartStatus: async () => 'unsupported',
    openAutoStartSettings: () => Linking.openSettings(),
    registerTasks: () => {},
  };
};
