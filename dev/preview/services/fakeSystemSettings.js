import { showSystemDialog } from './showSystemDialog';

export const fakeSystemSettings = {
  openAppSettings: async () => {
    await showSystemDialog({ title: "A phone opens BuzzerLog's system settings here." });
  },
};
