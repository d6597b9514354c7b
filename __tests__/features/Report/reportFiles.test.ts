import { createPeriod } from '~dev/api/fixtures/reports';
import { createSensorDetail, createSensorStatuses } from '~dev/api/fixtures/sensors';
import { toReportSensor } from '~/features/Report/fetchSensorData';
import { getReportFileName, getReportTitle } from '~/features/Report/reportFiles';

const sensors = createSensorStatuses().map(status => toReportSensor(createSensorDetail(status)));

it.each([
  [1, 'Door side'],
  [2, 'Vaccine cold room'],
  [4, 'Central Warehouse'],
  [5, 'Central Warehouse · Harbour Depot'],
])('titles a report on the first %i sensors "%s"', (sensorCount, expectedTitle) => {
  expect(getReportTitle(sensors.slice(0, sensorCount))).toBe(expectedTitle);
});

it.each([
  ['../Fridge #2: 50%', 'Frostline_Fridge-2-50_2027-01-03_2027-01-10'],
  ['جهة الباب', 'Frostline_جهة-الباب_2027-01-03_2027-01-10'],
  ['???', 'Frostline_2027-01-03_2027-01-10'],
])('derives a safe file name from "%s"', (title, expectedName) => {
  expect(getReportFileName(title, createPeriod(7))).toBe(expectedName);
});
