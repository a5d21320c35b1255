import { launchApp } from '../../../support/renderApp';
import { openTab } from '../../../support/userActions';

/** Opens Stats on a device with `attendances`. `fixtures` are those of its backend. */
export const launchStats = async (attendances, fixtures) => {
  const device = await launchApp({ attendances, fixtures });
  await openTab('Stats');
  return device;
};
