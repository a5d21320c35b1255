import { useEffect, useState } from 'react';
import { subscribeToPanelEvent } from '../panelEvents';

/** Returns the detail of the latest `eventName` event, or null before the first. */
export const usePanelEvent = (eventName) => {
  const [detail, setDetail] = useState(null);
  useEffect(() => subscribeToPanelEvent(eventName, setDetail), [eventName]);
  return detail;
};
