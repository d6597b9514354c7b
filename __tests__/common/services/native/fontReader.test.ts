import { readFile } from '@dr.pogodin/react-native-fs';

import { fontReader } from '~/common/services/native/fontReader';

const mockDownloadAsync = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn(async () => 'AAEAAA==') }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));

it("reads the asset's local file as base64", async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: 'file:///app/%40fonts/Roboto.ttf' });

  expect(await fontReader.readBase64('Roboto_400Regular')).toBe('AAEAAA==');
  expect(readFile).toHaveBeenCalledWith('file:///app/@fonts/Roboto.ttf', 'base64');
});

it('names the font that has no local file', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: null });

  await expect(fontReader.readBase64('Roboto_700Bold')).rejects.toThrow('Roboto_700Bold');
});
