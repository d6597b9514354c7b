import { createAlert } from '~dev/api/fixtures/alerts';
import { createPeak } from '~/features/Report/pdf/alertLog';

it("keeps the hundredths of an alert's peak, as the readings table does", () => {
  expect(createPeak('en', createAlert({ peakValue: 10.56 })).text).toContain('10.56');
});
