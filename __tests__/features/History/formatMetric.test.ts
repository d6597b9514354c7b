import { formatMeasuredValue } from '~/features/History/formatMetric';

describe('formatMeasuredValue', () => {
  const formatTemperature = (value: number, min = 2, max = 8): string =>
    formatMeasuredValue('en', 'temperature', value, { min, max }).replace('\u00A0', ' ');

  it('rounds a temperature that is far from the limits to one decimal', () => {
    expect(formatTemperature(10.56)).toBe('10.6 °C');
  });

  it.each([8.04, 7.96, 1.96, 2.04])('does not round %d onto a limit', value => {
    expect(formatTemperature(value)).toBe(`${value} °C`);
  });

  it('shows a value that equals a limit with one decimal', () => {
    expect(formatTemperature(8)).toBe('8.0 °C');
  });

  it('does not round a value across a limit that has two decimals', () => {
    expect(formatTemperature(7.24, 2, 7.22)).toBe('7.24 °C');
  });

  it('does not round a negative value onto a limit', () => {
    expect(formatTemperature(-14.97, -25, -15)).toBe('−14.97 °C');
  });

  it.each([
    [62.4, '62%'],
    [60.42, '60.4%'],
    [60.04, '60.04%'],
  ])('shows a humidity of %d as %s when the maximum is 60', (value, expected) => {
    expect(formatMeasuredValue('en', 'humidity', value, { min: null, max: 60 })).toBe(expected);
  });
});
