import { useEffect, useState } from 'react';
import { useServices } from '../../store/ServicesContext';

const RESEND_DELAY_SECONDS = 60;

/** Counts down from mounting. It reads the clock, because timers stop while the mail app is open. */
export const useResendTimer = () => {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(clock.getNow);
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  return {
    remainingSeconds: Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds),
    restartTimer: () => setStartedAt(clock.getNow()),
  };
};
