import { act, render, screen } from '@testing-library/react-native';
import App from '../../../mobile/App';
import { createRuntime } from '../../../mobile/src/createRuntime';
import { refreshFixtures } from '../../../mobile/src/features/fixture/fixtureThunks';
import { reportUsage } from '../../../mobile/src/features/usage/usageThunks';
import { createDevice } from './createDevice';

/** Starts the app on `device`, and waits for the requests that it starts on opening. */
export const renderApp = async (device) => {
  const runtime = createRuntime(device.services);
  render(<App runtime={runtime} />);
  if (await act(runtime.loadStoredState)) {
    // Joins the refresh and the usage report in progress.
    await act(() =>
      Promise.all([
        runtime.store.dispatch(refreshFixtures()),
        runtime.store.dispatch(reportUsage()),
      ]),
    );
  }
  return runtime;
};

/** Creates a device with the options of `createDevice`, and starts the app on it. */
export const launchApp = async (deviceOptions) => {
  const device = await createDevice(deviceOptions);
  await renderApp(device);
  return device;
};

export const restartApp = (device) => {
  screen.unmount();
  return renderApp(device);
};
