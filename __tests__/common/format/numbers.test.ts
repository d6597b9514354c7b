import {
  formatHumidityRange,
  formatPercent,
  formatTemperature,
  formatTemperatureLimit,
  formatTemperatureRange,
} from '~/common/format/numbers';

const wrapInIsolate = (text: string): string => `\u2066${text}\u2069`;

describe('formatTemperature', () => {
  it('writes one decimal and keeps the unit on the same line', () => {
    expect(formatTemperature('en', 5)).toBe('5.0\u00A0°C');
  });

  it('writes a true minus sign', () => {
    expect(formatTemperature('en', -19.1)).toBe('−19.1\u00A0°C');
  });

  it('writes no sign for a negative value that rounds to zero', () => {
    expect(formatTemperature('en', -0.04)).toBe('0.0\u00A0°C');
  });

  it('writes a dash for a missing value', () => {
    expect(formatTemperature('en', null)).toBe('–');
  });

  it('isolates −0.4 °C as left-to-right in Arabic, in Western digits', () => {
    expect(formatTemperature('ar', -0.4)).toBe(wrapInIsolate('−0.4\u00A0°C'));
  });
});

describe('formatTemperatureLimit', () => {
  it.each([
    [8, '8\u00A0°C'],
    [7.25, '7.25\u00A0°C'],
  ])('writes %d as configured', (limit, expected) => {
    expect(formatTemperatureLimit('en', limit)).toBe(expected);
  });
});

describe('formatTemperatureRange', () => {
  it('writes the unit once', () => {
    expect(formatTemperatureRange('en', 2, 8)).toBe('2 to 8\u00A0°C');
  });

  it('isolates each of the limits −25 and −15 in Arabic, the minimum first', () => {
    expect(formatTemperatureRange('ar', -25, -15)).toBe(
      `${wrapInIsolate('−25')} إلى ${wrapInIsolate('−15\u00A0°C')}`
    );
  });
});

describe('formatPercent', () => {
  it('rounds to a whole number', () => {
    expect(formatPercent('en', 57.6)).toBe('58%');
  });
});

describe('formatHumidityRange', () => {
  it('writes the unit once', () => {
    expect(formatHumidityRange('en', 35, 62.5)).toBe('35 to 62.5%');
  });
});
