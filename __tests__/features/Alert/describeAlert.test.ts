import { createAlert } from '~dev/api/fixtures/alerts';
import { formatAlertCause, formatAlertTitle } from '~/features/Alert/describeAlert';

const now = new Date(2027, 0, 10, 14, 0);
const lastReadingAt = new Date(2027, 0, 10, 12, 5).toISOString();

describe('the wording of an alert', () => {
  it.each([
    ['Too warm: 8.3 °C, above 8 °C', {}],
    ['Too warm: 8.04 °C, above 8 °C', { value: 8.04 }],
    ['Too cold: −0.4 °C, below 2 °C', { direction: 'below', value: -0.4, threshold: 2 }],
    ['Close to the upper limit: 7.5 °C, close to 8 °C', { severity: 'warning', value: 7.5 }],
    ['Too humid: humidity 72%, above 60%', { metric: 'humidity', value: 72, threshold: 60 }],
    ['Battery low: battery at 14%', { severity: 'warning', metric: 'battery', value: 14 }],
    [
      'Not reporting: no reading since 12:05',
      { severity: 'offline', metric: 'connectivity', lastReadingAt },
    ],
    ['Not reporting: no valid reading yet', { severity: 'offline', metric: 'connectivity' }],
  ] as const)('is "%s"', (expected, values) => {
    const alert = createAlert(values);
    const text = `${formatAlertTitle('en', alert)}: ${formatAlertCause('en', alert, now)}`;
    expect(text.replace(/\s/g, ' ')).toBe(expected);
  });
});
