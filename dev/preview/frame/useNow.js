import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

export const useNow = () => {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
};
