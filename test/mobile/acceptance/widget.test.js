import { waitForWidgetEntry } from '../support/gameDay';
import { launchApp } from '../support/renderApp';
import { buildFixture } from '../support/testData';
import { resumeApp } from '../support/userActions';

test('after a my-team win on the same day, the widget shows "WIN!"', async () => {
  const device = await launchApp({
    now: '2027-01-08T12:00:00+09:00',
    fixtures: [buildFixture({ date: '2027-01-08', status: 'scheduled' })],
  });
  await waitForWidgetEntry(device, { headline: 'D-DAY' });

  device.services.clock.setNow('2027-01-08T21:30:00+09:00');
  device.server.setFixtures([buildFixture({ date: '2027-01-08', status: 'final' })]);
  await resumeApp(device);

  await waitForWidgetEntry(device, { headline: 'WIN!' });
});
