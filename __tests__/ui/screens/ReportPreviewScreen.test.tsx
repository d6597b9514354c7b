import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { generateReport, renderFilledForm } from '~tests/support/reportActions';
import { silenceConsole } from '~tests/support/silenceConsole';

let services: TestServices;

beforeEach(async () => {
  ({ services } = await renderFilledForm());
  await generateReport();
});

afterEach(() => jest.restoreAllMocks());

it('shows the PDF', () => {
  expect(services.PdfViewer.mock.lastCall?.[0].uri).toMatch(/Frostline_Door-side_.*\.pdf$/);
});

it.each([
  ['Share', 'pdf', '<!DOCTYPE html>'],
  ['Share as CSV', 'csv', '"Temperature and humidity report"'],
])('"%s" opens the share sheet with the %s file', async (buttonName, format, content) => {
  await pressByRole('button', buttonName);

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { format, text: expect.stringContaining(content) },
    ])
  );
});

it('prints the PDF', async () => {
  await pressByRole('button', 'Print');

  await waitFor(() =>
    expect(services.printer.printedUris).toEqual([expect.stringMatching(/pdf$/)])
  );
});

it('says so when printing fails', async () => {
  silenceConsole('warn');
  jest.spyOn(services.printer, 'printFile').mockRejectedValue(new Error('No print service'));

  await pressByRole('button', 'Print');

  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});

it('says so when the file cannot be opened', () => {
  act(() => services.PdfViewer.mock.lastCall?.[0].onError());

  expect(screen.getByText('This report cannot be opened')).toBeOnTheScreen();
});
