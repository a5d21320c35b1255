import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../../mobile/App';
import { createRuntime } from '../../mobile/src/createRuntime';
import { connectGamePanel } from './connectGamePanel';
import PreviewFrame from './frame/PreviewFrame';
import { createFakeServices } from './services/createFakeServices';

// The same breakpoint as in public/preview.css.
const MIN_FRAME_WINDOW_WIDTH = 760;

const loadFont = async ({ family, url }) => {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
};

const renderApp = async (rootTag, config) => {
  const runtime = createRuntime(await createFakeServices(config));
  connectGamePanel(runtime);
  AppRegistry.registerComponent('BuzzerLog', () => App);
  AppRegistry.runApplication('BuzzerLog', { rootTag, initialProps: { runtime } });
};

const startPreview = async () => {
  const response = await fetch('/config.json');
  const config = await response.json();
  await Promise.all(config.fonts.map(loadFont));

  const rootElement = document.getElementById('root');
  if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    createRoot(rootElement).render(<PreviewFrame config={config} />);
  } else {
    await renderApp(rootElement, config);
  }
};

startPreview();
