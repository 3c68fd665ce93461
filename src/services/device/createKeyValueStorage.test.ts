import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from './createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('reads the database that installed apps have written', async () => {
  await createAsyncStorage('wantwait').setItem('holds', '[]');

  expect(await createKeyValueStorage().getMany(['holds', 'goals'])).toEqual({
    holds: '[]',
    goals: null,
  });
});
