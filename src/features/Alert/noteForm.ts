import { object, string } from 'yup';

// The server's limits.
export const MIN_NOTE_LENGTH = 3;
export const MAX_NOTE_LENGTH = 500;

/** A key of `note` in the alert namespace. */
export type NoteValidationKey = 'tooShort' | 'tooLong';

export const noteFormSchema = object({
  note: string()
    .trim()
    .required('tooShort' satisfies NoteValidationKey)
    .min(MIN_NOTE_LENGTH, 'tooShort' satisfies NoteValidationKey)
    .max(MAX_NOTE_LENGTH, 'tooLong' satisfies NoteValidationKey),
});

export function hasPhrase(note: string, phrase: string): boolean {
  return note.includes(`${phrase}.`);
}

/** Adds a one-tap phrase to the note as a sentence of its own, or removes that sentence. */
export function togglePhrase(note: string, phrase: string): string {
  const parts = hasPhrase(note, phrase) ? note.split(`${phrase}.`) : [note, `${phrase}.`];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
}
