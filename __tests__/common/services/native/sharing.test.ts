import { shareAsync } from 'expo-sharing';

import { sharing } from '~/common/services/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
] as const)('shares a %s file with its type for each platform', async (format, mimeType, UTI) => {
  await sharing.shareFile('file:///report', format);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///report', { mimeType, UTI });
});
