import { act, screen } from '@testing-library/react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createSensorDetail, createSensorStatus } from '~dev/api/fixtures/sensors';
import { mockSensorRoutes } from '~dev/api/handlers/sensor';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import { generateReport, renderFilledForm } from '~tests/support/reportActions';
import { DAY_MS } from '~/common/constants/time';
import { silenceConsole } from '~tests/support/silenceConsole';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

const renderScreen = (): Promise<unknown> => renderApp({ services, tab: { name: 'Reports' } });

async function pickDate(fieldName: RegExp, daysAgo: number): Promise<void> {
  services.datePicker.pickDateTime.mockResolvedValueOnce(new Date(Date.now() - daysAgo * DAY_MS));
  await pressByRole('button', fieldName);
}

async function sharePdf(): Promise<string | undefined> {
  await pressByRole('button', 'Share');
  await act(async () => {});
  return services.sharing.sharedFiles[0]?.text;
}

describe('the form', () => {
  it('shows a skeleton while the sensors load', async () => {
    services.apiMock.fail('get', '/sensors/status', 'pending');
    await renderScreen();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry when the sensors cannot be loaded', async () => {
    services.apiMock.fail('get', '/sensors/status', 'network');
    await renderScreen();
    mockSensorRoutes(services.apiMock);

    await pressByRole('button', 'Try again');

    expect(await screen.findByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });

  it('says so when the user has no sensors', async () => {
    mockSensorRoutes(services.apiMock, []);
    await renderScreen();

    expect(await screen.findByText('No sensors assigned to you.')).toBeOnTheScreen();
  });

  it('offers a retired sensor', async () => {
    const status = createSensorStatus({ sensorId: 'sensor-retired', name: 'Old probe' });
    const retired = createSensorDetail(status, { retiredAt: '2026-12-01T12:00:00.000Z' });
    mockSensorRoutes(services.apiMock, []);
    services.apiMock.on('get', '/sensors/retired', () => ({ items: [retired] }));
    await renderScreen();

    await pressByRole('button', 'Sensors: Choose sensors');

    expect(await screen.findByText('Retired on 1 Dec 2026')).toBeOnTheScreen();
  });

  it('states the count first when more sensors are chosen than the field names', async () => {
    await renderFilledForm({ services });
    await pressByRole('button', 'Sensors: Door side');

    await pressByRole('checkbox', 'Back shelf');
    await pressByRole('checkbox', 'Upper rack');
    await pressByRole('button', 'Done (3)');

    expect(await screen.findByText('3 sensors: Door side, Back shelf…')).toBeOnTheScreen();
  });

  it('requires a sensor', async () => {
    await renderScreen();

    await pressByRole('button', 'Generate');

    expect(await screen.findByText('Choose at least one sensor.')).toBeOnTheScreen();
  });

  it('refuses a period of over 366 days', async () => {
    await renderFilledForm({ services });

    await pickDate(/^From/, 367);

    expect(await screen.findByText('A report can cover at most 366 days.')).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await renderFilledForm({ services });

    await pickDate(/^To/, 8);

    expect(await screen.findByText('The end must be on or after the start.')).toBeOnTheScreen();
  });

  it('passes the options to the report', async () => {
    await renderFilledForm({ services });

    await pressByRole('switch', 'Include chart');
    await generateReport();

    expect(await sharePdf()).not.toContain('<svg');
  });

  it('is in Arabic', async () => {
    await renderApp({ services, language: 'ar', tab: { name: 'Reports' } });

    expect(await screen.findByRole('button', { name: 'إنشاء التقرير' })).toBeOnTheScreen();
  });
});

describe('generating', () => {
  it('shows progress until it is cancelled', async () => {
    services.apiMock.fail('get', '/sensors/{id}/history', 'pending');
    await renderFilledForm({ services });
    await pressByRole('button', 'Generate');
    await screen.findByText('Loading readings');

    await pressByRole('button', 'Cancel');

    expect(await screen.findByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    services.apiMock.fail('get', '/sensors/{id}/history', new MockProblem(404, 'not_found'));
    await renderFilledForm({ services });

    await pressByRole('button', 'Generate');

    expect(await screen.findByRole('alert', { name: 'The report was not made' })).toHaveTextContent(
      /Not available/
    );
  });

  it('offers an offline report when the server does not answer', async () => {
    services.apiMock.fail('get', '/sensors/{id}/history', 'timeout');
    await renderFilledForm({ services });
    await pressByRole('button', 'Generate');

    await pressByRole('button', 'Use data saved on this phone');

    expect(await sharePdf()).toContain('Made offline');
  });

  it('offers daily rows only past the limit on table rows', async () => {
    const page = { items: [], page: 1, pageSize: 1, totalCount: 40_320 };
    services.apiMock.on('get', '/sensors/{id}/readings', () => page);
    await renderFilledForm({ services });
    await pressByRole('button', 'Generate');
    await screen.findByText(/up to 40,320 rows, and a report holds 30,000/);

    await pressByRole('button', 'Use daily rows only');

    expect(await sharePdf()).toContain('This report has daily rows only.');
  });

  it('uses the cached alerts when the phone is offline', async () => {
    await renderFilledForm({ services });
    act(() => services.networkStatus.setValue(false));
    await screen.findByText('You are offline');

    await generateReport();

    expect(await sharePdf()).toContain('There was 1 critical alert.');
  });
});

describe('past reports', () => {
  async function renderWithPastReport(): Promise<void> {
    await renderFilledForm({ services });
    await generateReport();
    screen.unmount();
    await renderScreen();
  }

  it('explains the empty list', async () => {
    await renderScreen();

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it('opens a report after a restart', async () => {
    await renderWithPastReport();

    await pressByRole('button', /1 sensor · \d+\sKB$/);

    expect(await sharePdf()).toContain('Temperature and humidity report');
  });

  it('deletes a report and its files after asking', async () => {
    await renderWithPastReport();
    await pressByRole('button', 'Delete report: Door side');

    await pressByRole('button', 'Delete');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
    expect(services.files.textByUri.size).toBe(0);
  });

  it('says so when a report cannot be deleted', async () => {
    silenceConsole('warn');
    await renderWithPastReport();
    jest.spyOn(services.files, 'removeDirectory').mockRejectedValue(new Error('EACCES'));
    await pressByRole('button', 'Delete report: Door side');

    await pressByRole('button', 'Delete');

    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
  });
});
