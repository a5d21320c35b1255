import { findCurrentEntry } from '../../../mobile/src/features/widget/widgetTimeline';
import { emitPanelEvent } from '../panelEvents';
import Crest from './Crest';
import { useNow } from './useNow';
import { usePanelEvent } from './usePanelEvent';

const WidgetPanel = () => {
  const timeline = usePanelEvent('timelineWritten');
  const now = useNow();
  const entry = timeline && findCurrentEntry(timeline, now);

  return (
    <section aria-label="Home screen">
      <h2>Home screen</h2>
      {entry && (
        <div className="widget-grid">
          <figure
            className="surface square-widget"
            aria-label="Small widget"
            data-win={entry.isWin}
          >
            <div className="widget-header">
              <Crest crest={entry.crest} />
              <span className="widget-badge">{entry.badge}</span>
            </div>
            <span className="widget-headline">{entry.headline}</span>
            <strong>{entry.title}</strong>
            <small>{entry.detail}</small>
          </figure>
          <div className="task-buttons">
            <button onClick={() => emitPanelEvent('widgetUpdateRequested')}>
              Run the widget update
            </button>
            <button onClick={() => emitPanelEvent('backgroundRefreshRequested')}>
              Run the background refresh
            </button>
          </div>
          <figure className="surface wide-widget" aria-label="Wide widget" data-win={entry.isWin}>
            <div className="widget-details">
              <span className="widget-badge">{entry.badge}</span>
              <div className="widget-opponent">
                <Crest crest={entry.crest} />
                <strong>{entry.title}</strong>
              </div>
              <small>{entry.detail}</small>
              <small>{entry.arena}</small>
            </div>
            <span className="widget-disc">{entry.headline}</span>
          </figure>
        </div>
      )}
    </section>
  );
};

export default WidgetPanel;
