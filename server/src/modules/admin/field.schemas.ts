// Schemas for text that an administrator typed, as a command-line option or in a spreadsheet cell.
import { z } from 'zod';
import { roundToHundredths } from '../sensor/sensorState.js';

/** Direction marks and zero-width spaces, which come along when Arabic text is pasted. */
const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\u200B\uFEFF]/gu;

export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

export function isBlank(text = ''): boolean {
  return normalizeText(text) === '';
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Converts Arabic-Indic and Persian digits, the Arabic decimal separator and the minus sign. */
function convertToAsciiNumber(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .replace(/^[\u2212\u2013]/, '-');
}

const textSchema = z.string().overwrite(normalizeText);

export const numericTextSchema = textSchema.overwrite(convertToAsciiNumber);

export function createNameSchema(maxLength = 100): z.ZodString {
  return textSchema
    .min(1, 'Must not be empty')
    .max(maxLength, `Must have at most ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'Must not contain a control character')
    .refine(
      name => !/\?{3}|\uFFFD/.test(name),
      'Has lost its letters in an encoding other than UTF-8. Type it again, and save as UTF-8'
    );
}

export const recordIdSchema = z.uuid('Must be an id, as the list command prints it').toLowerCase();

export const dateSchema = z.iso
  .date({ error: 'Must be a date in the form YYYY-MM-DD', abort: true })
  .regex(/^2[01]/, 'The year must be from 2000 to 2199');

/** Accepts a decimal point or comma, and a trailing `unit`. */
export function createDecimalSchema(min: number, max: number, unit: string): z.ZodType<number> {
  return numericTextSchema
    .overwrite(text => text.replace(new RegExp(` ?${unit}$`), ''))
    .regex(/^[+-]?(\d*[.,])?\d+(E[+-]?\d+)?$/i, `Must be a number in ${unit}, such as 7.5`)
    .transform(text => Number(text.replace(',', '.')))
    .pipe(
      z
        .number()
        .min(min, `Must be at least ${min}`)
        .max(max, `Must be at most ${max}`)
        .multipleOf(0.01, 'Must have at most 2 decimals')
        .overwrite(roundToHundredths)
    );
}

/** Accepts "30.00", but not "1.000", which is either 1 or 1000. */
export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `Must be a whole number from ${min} to ${max}`;
  return numericTextSchema
    .regex(/^\d+([.,]00?)?$/, message)
    .transform(text => parseInt(text, 10))
    .pipe(z.number().min(min, message).max(max, message));
}

/** Accepts "Cold room" for `cold_room`. */
export function createChoiceSchema<Choice extends string>(
  choices: readonly Choice[]
): z.ZodType<Choice> {
  return textSchema
    .overwrite(text => text.toLowerCase().replace(/[ -]/g, '_'))
    .pipe(z.enum(choices, `Must be one of ${choices.join(', ')}`))
    .describe(choices.join(', '));
}
