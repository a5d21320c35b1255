import { Linking } from 'react-native';
import { createLinks } from '../../../mobile/src/services/links';

const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

const receiveUrl = (links) => new Promise((resolve) => links.subscribe(resolve));

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

test("the URL of Android's launch intent is delivered", async () => {
  Linking.getInitialURL.mockResolvedValue('buzzerlog://invite/1');

  expect(await receiveUrl(createLinks())).toBe('buzzerlog://invite/1');
});

test('an iOS cold-start event is kept until the app subscribes', async () => {
  const links = createLinks();

  emitUrl('buzzerlog://invite/2');

  expect(await receiveUrl(links)).toBe('buzzerlog://invite/2');
});

test('a link is delivered only until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createLinks().subscribe(listener);

  emitUrl('buzzerlog://invite/3');
  unsubscribe();
  emitUrl('buzzerlog://invite/4');

  expect(listener.mock.calls).toEqual([['buzzerlog://invite/3']]);
});
