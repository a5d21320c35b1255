import { cleanup, configure } from '@testing-library/react-native';
import { closeServers } from './startServer';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also loads React Native's lazily required modules.
configure({ asyncUtilTimeout: 20_000 });

// These tests use real timers and a loopback server, so React also updates outside `act`, as it
// does on a phone. Testing Library's `act` sets this flag for its own duration.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await closeServers();
});
