import { act, render, waitFor } from '@testing-library/react-native';
import App from '../../mobile/App';
import { createRuntime } from '../../mobile/src/createRuntime';
import { refreshFixtures } from '../../mobile/src/features/fixture/fixtureThunks';
import { findRequests } from './support/accountTestData';
import { createDevice } from './support/createDevice';
import { resumeApp } from './support/userActions';

/** Renders the app and refreshes its fixtures without a foreground, as iOS does. */
const launchInBackground = async () => {
  const device = await createDevice();
  device.services.appState.isActive = () => false;
  const runtime = createRuntime(device.services);
  render(<App runtime={runtime} />);
  await act(runtime.loadStoredState);
  await act(() => runtime.store.dispatch(refreshFixtures()));
  return device;
};

test('a background launch reports no usage', async () => {
  const { server } = await launchInBackground();

  expect(findRequests(server, 'POST /usage')).toEqual([]);
});

test('opening an app that was launched in the background reports usage', async () => {
  const device = await launchInBackground();

  await resumeApp(device);

  await waitFor(() => expect(findRequests(device.server, 'POST /usage')).toHaveLength(1));
});
