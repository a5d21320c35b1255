import { useSyncExternalStore } from 'react';
import { isOfflineMode, setOfflineMode, subscribeToOfflineMode } from '../offlineMode';

const NetworkPanel = ({ offlineCookie }) => {
  const isOffline = useSyncExternalStore(subscribeToOfflineMode, () =>
    isOfflineMode(offlineCookie),
  );
  const handleChange = (event) => setOfflineMode(offlineCookie, event.target.checked);

  return (
    <section>
      <h2>Network</h2>
      <label>
        Offline
        <input type="checkbox" role="switch" checked={isOffline} onChange={handleChange} />
      </label>
      <p>While this is on, the app’s requests fail, also after a reload.</p>
    </section>
  );
};

export default NetworkPanel;
