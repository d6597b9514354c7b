import { describe, expect, it } from 'vitest';
import { parseFields } from '../../../src/modules/admin/inputError.js';
import { importRowSchema } from '../../../src/modules/sensorImport/importRow.schemas.js';
import { parseSensorFile } from '../../../src/modules/sensorImport/parseSensorFile.js';

const HEADER = 'site,branch_code,room,room_type,name,imei,model,temp_min,temp_max';
const ROW = 'المستودع,WH-01,Plasma,cold_room,Upper rack,356938035640027,FL-300,-25.5,-15';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EUROPEAN_FILE = CLEAN_FILE.replaceAll(',', ';').replace('.', ',');

function readRows(content: string | Buffer, ignoredColumns?: string[]) {
  const { rows } = parseSensorFile(Buffer.from(content), ignoredColumns);
  return rows.map(({ cells }) => parseFields(importRowSchema, cells));
}

describe('reading a sensor file', () => {
  it.each([
    ['no changes', CLEAN_FILE],
    ['semicolons and decimal commas', EUROPEAN_FILE],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a byte order mark and CRLF', `\uFEFF${CLEAN_FILE.replaceAll('\n', '\r\n')}`],
    ['a title row with other delimiters', `Sensors, January, 2027\n;;;\n${EUROPEAN_FILE}`],
    ['a sep= line', `sep=;\n${EUROPEAN_FILE}`],
    ['empty rows', `\n${HEADER}\n,,,,,,,,\n\n${ROW}\n , ,\n`],
    [
      'header case, spaces and units',
      CLEAN_FILE.replace('branch_code', ' Branch Code ').replace('temp_min', 'TEMP MIN (°C)'),
    ],
    ['a room type in words', CLEAN_FILE.replace('cold_room', 'Cold room')],
    ['a remarks column', `${HEADER},Remarks\n${ROW},Fitted in 2026 by the door\n`],
    ['a minus sign and a unit', CLEAN_FILE.replace('-25.5', '−25.50 °C')],
    ['Arabic-Indic digits with a direction mark', CLEAN_FILE.replace('-25.5', '\u061C-٢٥٫٥')],
    ['an IMEI marked as text', CLEAN_FILE.replace('356938035640027', "'356938035640027")],
    [
      'an IMEI formatted as a number',
      CLEAN_FILE.replace('356938035640027', '"356,938,035,640,027.00"'),
    ],
  ])('gives the same values with %s', (_variant, content) => {
    expect(readRows(content)).toEqual([
      {
        site: 'المستودع',
        branchCode: 'WH-01',
        room: 'Plasma',
        roomType: 'cold_room',
        name: 'Upper rack',
        imei: '356938035640027',
        model: 'FL-300',
        tempMin: -25.5,
        tempMax: -15,
        humMin: null,
        humMax: null,
        cautionMargin: 1,
        offlineAfterMin: 30,
        alarmDelayMin: 0,
      },
    ]);
  });

  it('numbers rows as the spreadsheet does', () => {
    const { rows } = parseSensorFile(Buffer.from(`Title\n${HEADER}\n\n${ROW}`));

    expect(rows).toMatchObject([{ rowNumber: 4 }]);
  });

  it('skips a column of numbers on request', () => {
    expect(readRows(`No.,${HEADER}\n1,${ROW}`, ['no'])).toEqual(readRows(CLEAN_FILE));
  });

  it.each([
    ['Windows-1252', Buffer.from(CLEAN_FILE.replace('المستودع', 'Dépôt'), 'latin1'), 'not UTF-8'],
    ['UTF-16', Buffer.from(HEADER, 'utf16le'), 'not UTF-8'],
    [
      'Arabic saved as question marks',
      CLEAN_FILE.replace('المستودع', '????????'),
      'Has lost its letters',
    ],
    ['no header', ROW, 'no header row with the columns site, branch_code'],
    ['no rows', HEADER, 'no rows after its header'],
    [
      'a column in °F',
      CLEAN_FILE.replace('temp_min', 'Temp min (°F)'),
      'Row 1: The column temp_min is missing',
    ],
    ['a repeated column', `${HEADER},Name\n${ROW},x`, 'The column name occurs more than once'],
    [
      'a misspelt optional column',
      `${HEADER},hum_mx\n${ROW},60`,
      '"hum_mx" is unknown and holds numbers',
    ],
    [
      'an unquoted decimal comma',
      CLEAN_FILE.replace('.', ','),
      'Row 2: Has 10 cells, but the header has 9',
    ],
    [
      'a value under an empty heading',
      `${HEADER},\n${ROW},60`,
      'Row 2: Has a value in a column without a name',
    ],
    [
      'an unclosed quote',
      CLEAN_FILE.replace('Upper', '"Upper'),
      'Row 2: Quoted field unterminated',
    ],
    [
      'an ambiguous thousand',
      `${HEADER},offline_after_min\n${ROW},1.000`,
      'Must be a whole number',
    ],
    ['more than 20,000 rows', HEADER + `\n${ROW}`.repeat(20_001), 'The file has 20001 rows'],
  ])('names the cause for %s', (_fault, content, message) => {
    expect(() => readRows(content)).toThrow(message);
  });
});
