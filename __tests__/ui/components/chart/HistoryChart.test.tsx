import { fireEvent, screen } from '@testing-library/react-native';
import { VictoryScatter } from 'victory-native';

import { createHistory, createReadings, type ReadingFixture } from '~dev/api/fixtures/history';
import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { HistoryChart } from '~/ui/components/chart/HistoryChart';
import { renderWithStore } from '~tests/support/renderApp';

const START = Date.parse('2027-01-01T00:00:00Z');
const DAY = { from: START, to: START + DAY_MS };
const WIDTH = 326;

async function renderChart(readings: ReadingFixture[]): Promise<void> {
  await renderWithStore(
    <HistoryChart
      history={createHistory(readings, DAY)}
      metric="temperature"
      marker={{ time: START + HOUR_MS, label: 'Alert' }}
    />
  );
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: WIDTH } } });
}

describe('HistoryChart', () => {
  it('draws a lone reading as a dot between two labelled gaps', async () => {
    await renderChart([{ time: START + 12 * HOUR_MS, temperature: 6 }]);
    expect(screen.UNSAFE_getByType(VictoryScatter).props.data).toMatchObject([{ y: 6 }]);
    expect(screen.getAllByText('No data')).toHaveLength(2);
  });

  it('draws a single slight excursion as a red dot', async () => {
    await renderChart(createReadings(DAY, index => (index === 100 ? 8.01 : 5)));
    expect(screen.UNSAFE_getByType(VictoryScatter).props.data).toMatchObject([
      { y: 8.01, isBreach: true },
    ]);
  });

  it('labels the marker', async () => {
    await renderChart(createReadings(DAY));
    expect(screen.getByText('Alert')).toBeOnTheScreen();
  });

  it('tells screen readers how long the limit was exceeded', async () => {
    await renderChart(createReadings(DAY, index => (index < 12 ? 9 : 5)));
    expect(screen.getByRole('img', { name: /Above the limit for 1 h$/ })).toBeOnTheScreen();
  });
});
