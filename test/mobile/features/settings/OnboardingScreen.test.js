import { screen } from '@testing-library/react-native';
import { createDevice } from '../../support/createDevice';
import { launchApp, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test('Get started is disabled until a team is picked', async () => {
  await launchApp({ settings: null });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeDisabled();
});

test('onboarding uses the device language', async () => {
  await launchApp({ settings: null, language: 'ko' });

  expect(screen.getByRole('radio', { name: '서울 SK 나이츠' })).toBeVisible();
});

test('Retry lists the ten teams after an offline first start', async () => {
  const device = await createDevice({ settings: null });
  device.server.setReachable(false);
  await renderApp(device);

  device.server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(10);
});
