import { toKstDate, toKstTime } from '@buzzerlog/common/kstDate';
import { useEffect, useState } from 'react';
import { emitPanelEvent, subscribeToPanelEvent } from '../panelEvents';
import LockScreenScore from './LockScreenScore';
import { usePanelEvent } from './usePanelEvent';

const describeSchedule = (content) =>
  content
    ? `${content.notification.title} starts here on ${toKstDate(content.tipoffAt)} at ${toKstTime(content.tipoffAt)}.`
    : 'The live score and result notifications appear here.';

const handlePermissionChange = (event) =>
  emitPanelEvent('notificationPermissionChanged', event.target.checked);

const omitResult = (results, fixtureId) =>
  results.filter((result) => result.fixtureId !== fixtureId);

const LockScreenPanel = () => {
  const scoreContent = usePanelEvent('scoreChanged');
  const scheduledContent = usePanelEvent('startScheduled');
  const [results, setResults] = useState([]);

  useEffect(
    () =>
      subscribeToPanelEvent('resultShown', (result) =>
        setResults((current) => [result, ...omitResult(current, result.fixtureId)]),
      ),
    [],
  );

  const handleResultClick = (fixtureId) => {
    setResults((current) => omitResult(current, fixtureId));
    emitPanelEvent('resultPressed', fixtureId);
  };

  return (
    <section aria-label="Lock screen">
      <h2>Lock screen</h2>
      {scoreContent ? (
        <LockScreenScore content={scoreContent} />
      ) : (
        <p>{describeSchedule(scheduledContent)}</p>
      )}
      {results.map(({ fixtureId, title, body }) => (
        <button
          key={fixtureId}
          className="notification"
          onClick={() => handleResultClick(fixtureId)}
        >
          <strong>{title}</strong> {body}
        </button>
      ))}
      <label>
        Allow notifications
        <input type="checkbox" role="switch" defaultChecked onChange={handlePermissionChange} />
      </label>
    </section>
  );
};

export default LockScreenPanel;
