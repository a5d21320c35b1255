import { emitPanelEvent } from '../panelEvents';
import Crest from './Crest';
import { useNow } from './useNow';

const renderTeam = ({ crest, name }) => (
  <div className="score-team">
    <Crest crest={crest} />
    <strong>{name}</strong>
  </div>
);

const handleStop = () => {
  emitPanelEvent('scoreChanged', null);
  emitPanelEvent('stopPressed');
};

const LockScreenScore = ({ content }) => {
  const { homeTeam, awayTeam, homeScore, awayScore, periodText, gameClock, labels } =
    content.scoreboard;
  const isStale = useNow() >= content.staleAt;

  return (
    <figure className="surface live-score" aria-label="Live score" data-stale={isStale}>
      <div className="score-row">
        {renderTeam(homeTeam)}
        <div className="score-pair">
          <span data-leading={homeScore > awayScore}>{homeScore}</span> :{' '}
          <span data-leading={awayScore > homeScore}>{awayScore}</span>
        </div>
        {renderTeam(awayTeam)}
      </div>
      <div className="score-status">
        <strong className="score-period">{periodText}</strong>
        {gameClock && <span className="score-clock">{gameClock}</span>}
        <small>{isStale && labels.stale}</small>
        <button onClick={handleStop}>{content.notification.stopLabel}</button>
      </div>
    </figure>
  );
};

export default LockScreenScore;
