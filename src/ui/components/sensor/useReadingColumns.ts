import { StyleSheet, type TextStyle } from 'react-native';

import { useFontScale } from '~/ui/hooks/useFontScale';

/** Above this system text scale, the four columns no longer fit on one line of a small phone. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.1;

type ColumnStyles = Record<
  'time' | 'temperature' | 'humidity' | 'battery',
  Pick<TextStyle, 'width' | 'justifyContent'>
>;

const SINGLE_LINE = StyleSheet.create<ColumnStyles>({
  time: { width: '22%' },
  temperature: { width: '32%', justifyContent: 'flex-end' },
  humidity: { width: '24%', justifyContent: 'flex-end' },
  battery: { width: '21%', justifyContent: 'flex-end' },
});

const TWO_LINES = StyleSheet.create<ColumnStyles>({
  time: { width: '34%' },
  temperature: { width: '65%', justifyContent: 'flex-end' },
  humidity: { width: '54%' },
  battery: { width: '45%', justifyContent: 'flex-end' },
});

/**
 * The readings table's column widths. A line adds up to 99%, so that rounding cannot wrap it.
 * When `isStacked`, a reading takes two lines and icons replace the column titles.
 */
export function useReadingColumns(): { columns: ColumnStyles; isStacked: boolean } {
  const isStacked = useFontScale() > MAX_SINGLE_LINE_FONT_SCALE;
  return { columns: isStacked ? TWO_LINES : SINGLE_LINE, isStacked };
}
