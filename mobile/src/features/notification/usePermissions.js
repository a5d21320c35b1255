import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../store/ServicesContext';

const NOTHING_DENIED = {
  areNotificationsDenied: false,
  isLockScreenDenied: false,
  isAutoStartDenied: false,
};

/** What the OS denies. It is read again when the user returns from the system settings. */
export const usePermissions = () => {
  const { appState, lockScreen, notifications } = useServices();
  const [permissions, setPermissions] = useState(NOTHING_DENIED);

  const readPermissions = useCallback(async () => {
    // A status that cannot be read is not reported as denied.
    const [hasPermission, isAllowed, autoStartStatus] = await Promise.allSettled([
      notifications.hasPermission(),
      lockScreen.isAllowed(),
      lockScreen.getAutoStartStatus(),
    ]);
    setPermissions({
      areNotificationsDenied: hasPermission.value === false,
      isLockScreenDenied: isAllowed.value === false,
      isAutoStartDenied: autoStartStatus.value === 'denied',
    });
  }, [lockScreen, notifications]);

  const requestPermission = useCallback(async () => {
    await Promise.allSettled([notifications.requestPermission()]);
    await readPermissions();
  }, [notifications, readPermissions]);

  useEffect(() => {
    readPermissions();
    return appState.subscribe((isActive) => isActive && readPermissions());
  }, [appState, readPermissions]);

  return { ...permissions, requestPermission };
};
