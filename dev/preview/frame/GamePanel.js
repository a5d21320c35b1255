import { emitPanelEvent } from '../panelEvents';
import { usePanelEvent } from './usePanelEvent';

const handleStaleChange = (event) => emitPanelEvent('staleChanged', event.target.checked);

const GamePanel = () => {
  const canPlay = usePanelEvent('canPlayChanged');
  const script = usePanelEvent('scriptChanged');

  const renderPlayButton = (label, isWin) => (
    <button disabled={!canPlay} onClick={() => emitPanelEvent('gameRequested', { isWin })}>
      {label}
    </button>
  );

  return (
    <section aria-label="Scripted game">
      <h2>Scripted game</h2>
      <p>
        {canPlay
          ? 'Plays a game of your team in half a minute. The next refresh undoes its result.'
          : 'In the app’s Settings, turn on Live score or Result notifications first.'}
      </p>
      {script ? (
        <>
          <label>
            No report for 10 minutes
            <input
              type="checkbox"
              role="switch"
              checked={script.isStale}
              onChange={handleStaleChange}
            />
          </label>
          <div className="game-buttons">
            <button onClick={() => emitPanelEvent('finalRequested')}>Skip to the buzzer</button>
          </div>
        </>
      ) : (
        <div className="game-buttons">
          {renderPlayButton('Play a win', true)}
          {renderPlayButton('Play a loss', false)}
        </div>
      )}
    </section>
  );
};

export default GamePanel;
