import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStorage } from '~/common/services/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

beforeEach(async () => {
  await keyValueStorage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  jest.clearAllMocks();
});

describe('keyValueStorage', () => {
  it('reads a written item', async () => {
    expect(await keyValueStorage.getItem('b')).toBe('2');
  });

  it('removes only the given keys', async () => {
    await keyValueStorage.removeItems(['a']);
    expect(await keyValueStorage.getAllKeys()).toEqual(['b']);
  });

  it('does not pass an empty key list to the native module', async () => {
    await keyValueStorage.removeItems([]);
    expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
  });
});
