import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '~/common/services/native/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

describe('printToFile', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///x.pdf', numberOfPages: 1 });
  });

  it('resolves to the URI of the PDF', async () => {
    expect(await printer.printToFile('<p>')).toBe('file:///x.pdf');
  });

  it('renders A4 pages at a fixed text size', async () => {
    await printer.printToFile('<p>');
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });
});

it('resolves when the user dismisses the print dialog on iOS', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printFile('file:///x.pdf')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(printer.printFile('file:///x.pdf')).rejects.toBe(error);
});
