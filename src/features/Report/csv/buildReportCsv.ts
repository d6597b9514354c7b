import { mapInSlices } from '../mapInSlices';
import type { ReportContext } from '../Report';
import type { SensorSummary } from '../summarizeSensor';
import { formatCsvLine, LINE_BREAK } from './csvCells';
import { generateDayRows, generateReadingCsvRows } from './csvReadings';
import {
  generateAlertRows,
  generateGapRows,
  getHeaderRows,
  getLimitRows,
  getSensorRows,
  getStatisticsRows,
} from './csvSummary';

/** Without it, Excel reads the file in a legacy encoding and garbles Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The report as tables with an empty line between them. The readings come last. */
export async function buildReportCsv(
  context: ReportContext,
  sensors: SensorSummary[]
): Promise<string> {
  const { language } = context;
  const tables = [
    getHeaderRows(context, sensors),
    getSensorRows(language, sensors),
    getLimitRows(language, sensors),
    getStatisticsRows(language, sensors),
    generateGapRows(language, sensors),
    generateAlertRows(context, sensors),
    generateDayRows(language, sensors),
    generateReadingCsvRows(context, sensors),
  ];
  const texts: string[] = [];
  for (const rows of tables) {
    const lines = await mapInSlices(rows, row => formatCsvLine(row) + LINE_BREAK);
    texts.push(lines.join(''));
  }
  return BYTE_ORDER_MARK + texts.join(LINE_BREAK);
}
