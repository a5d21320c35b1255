// Hermes has no crypto.getRandomValues, so this polyfill must load before uuid.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { AppRegistry, Platform } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPushGateway } from './src/api/pushGateway';
import { createRuntime } from './src/createRuntime';
import { createAppearance } from './src/services/appearance';
import { appState } from './src/services/appState';
import { backgroundRefresh } from './src/services/backgroundRefresh';
import { clock } from './src/services/clock';
import { database } from './src/services/database';
import DatePicker from './src/services/datePicker/DatePicker';
import { documentPicker } from './src/services/documentPicker';
import { fileSystem } from './src/services/fileSystem';
import { keychain } from './src/services/keychain';
import { createLinks } from './src/services/links';
import { locale } from './src/services/locale';
import { createLockScreen } from './src/services/lockScreen/lockScreen';
import { createNetwork } from './src/services/network';
import { createNotifications } from './src/services/notifications';
import { photoLibrary } from './src/services/photoLibrary';
import { photoPicker } from './src/services/photoPicker';
import { sharing } from './src/services/sharing';
import { systemSettings } from './src/services/systemSettings';
import { viewCapture } from './src/services/viewCapture';
import { createWidget } from './src/services/widget/widget';
import { zipArchive } from './src/services/zipArchive';

const runtime = createRuntime({
  apiUrl: API_URL,
  appearance: createAppearance(),
  appState,
  backgroundRefresh,
  clock,
  database,
  DatePicker,
  documentPicker,
  fileSystem,
  keychain,
  links: createLinks(),
  locale,
  lockScreen: createLockScreen(),
  network: createNetwork(API_URL),
  notifications: createNotifications(),
  photoLibrary,
  photoPicker,
  pushGateway: createPushGateway({ apiUrl: API_URL, platform: Platform.OS }),
  sharing,
  systemSettings,
  viewCapture,
  widget: createWidget(),
  zipArchive,
});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => Root);
