import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../Printer';

/** In points. expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** iOS rejects with this code when the user dismisses the print dialog. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  // Without textZoom, Android applies the system's text size to the pages.
  printToFile: async html => (await printToFileAsync({ html, ...A4_SIZE, textZoom: 100 })).uri,

  printFile: uri =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== DISMISSED_ERROR_CODE) throw error;
    }),
};
