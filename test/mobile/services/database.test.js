import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { database } from '../../../mobile/src/services/database';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('the adapter reads the database named buzzerlog', async () => {
  await createAsyncStorage('buzzerlog').setMany({ settings: '{}' });

  expect(await database.getMany(['settings'])).toEqual({ settings: '{}' });
});
