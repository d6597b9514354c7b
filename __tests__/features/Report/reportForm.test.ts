import { DAY_MS } from '~/common/constants/time';
import {
  getFormPeriod,
  validateReportForm,
  type ReportFormValues,
} from '~/features/Report/reportForm';

const NOW = new Date(2027, 2, 31, 14, 30).getTime();

function createValues(overrides: Partial<ReportFormValues>): ReportFormValues {
  return {
    sensorIds: ['sensor-1'],
    preset: 'custom',
    customPeriod: { from: NOW - DAY_MS, to: NOW },
    includeChart: true,
    includeAlerts: true,
    ...overrides,
  };
}

it('takes "last month" as the previous calendar month', () => {
  expect(getFormPeriod(createValues({ preset: 'lastMonth' }), NOW)).toEqual({
    from: new Date(2027, 1, 1).getTime(),
    to: new Date(2027, 2, 1).getTime() - 1,
  });
});

it.each([
  ['366 days', NOW - 366 * DAY_MS, NOW, undefined],
  ['an end equal to the start', NOW, NOW, undefined],
  ['367 days', NOW - 367 * DAY_MS, NOW, 'periodTooLong'],
  ['an end before the start', NOW, NOW - 1, 'endBeforeStart'],
  ['a start in the future', NOW + 1, NOW + DAY_MS, 'startInFuture'],
])('validates a period with %s', (_, from, to, expectedError) => {
  const errors = validateReportForm(createValues({ customPeriod: { from, to } }), NOW);

  expect(errors.customPeriod).toBe(expectedError);
});

it.each([
  [0, 'sensorsRequired'],
  [50, undefined],
  [51, 'tooManySensors'],
])('validates a selection of %i sensors', (length, expectedError) => {
  const sensorIds = Array.from({ length }, (_, index) => `sensor-${index}`);

  expect(validateReportForm(createValues({ sensorIds }), NOW).sensorIds).toBe(expectedError);
});
