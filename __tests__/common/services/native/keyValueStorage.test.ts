import { keyValueStorage } from '~/common/services/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

beforeEach(async () => {
  await keyValueStorage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
});

describe('keyValueStorage', () => {
  it('reads a written item', async () => {
    expect(await keyValueStorage.getItem('b')).toBe('2');
  });

  it('removes only the given keys', async () => {
    await keyValueStorage.removeItems(['a']);
    expect(await keyValueStorage.getAllKeys()).toEqual(['b']);
  });
});
