import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileFormat, Sharing } from '../Sharing';

const FILE_TYPES: Record<FileFormat, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const sharing: Sharing = {
  shareFile: (uri, format) => shareAsync(uri, FILE_TYPES[format]),
};
