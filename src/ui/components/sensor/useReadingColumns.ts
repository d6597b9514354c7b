import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

/** Above this system text scale, the four columns no longer fit on one line of a small phone. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.1;

type ColumnStyles = Record<
  'time' | 'temperature' | 'humidity' | 'battery',
  Pick<TextStyle, 'width'>
>;

const SINGLE_LINE = StyleSheet.create<ColumnStyles>({
  time: { width: '22%' },
  temperature: { width: '32%' },
  humidity: { width: '24%' },
  battery: { width: '21%' },
});

const TWO_LINES = StyleSheet.create<ColumnStyles>({
  time: { width: '40%' },
  temperature: { width: '59%' },
  humidity: { width: '59%' },
  battery: { width: '40%' },
});

/** The readings table's column widths. A line adds up to 99%, so that rounding cannot wrap it. */
export function useReadingColumns(): ColumnStyles {
  return useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE ? TWO_LINES : SINGLE_LINE;
}
