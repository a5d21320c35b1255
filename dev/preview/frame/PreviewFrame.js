import DataPanel from './DataPanel';
import GamePanel from './GamePanel';
import LockScreenPanel from './LockScreenPanel';
import NetworkPanel from './NetworkPanel';
import WidgetPanel from './WidgetPanel';

// The iframe loads this same page at phone width, where it renders the app alone. The app's window
// dimensions and modals are then those of the frame.
const PreviewFrame = ({ config }) => (
  <main className="preview">
    <iframe className="phone-frame" title="BuzzerLog" src={window.location.href} />
    <aside className="side-panel">
      <header>
        <h1>BuzzerLog</h1>
        <p>Browser preview of the phone app</p>
      </header>
      <div className="panel-column">
        <WidgetPanel />
        <LockScreenPanel />
      </div>
      <div className="panel-column">
        <GamePanel />
        <DataPanel isSampleData={config.isSampleData} />
        <NetworkPanel offlineCookie={config.offlineCookie} />
      </div>
    </aside>
  </main>
);

export default PreviewFrame;
