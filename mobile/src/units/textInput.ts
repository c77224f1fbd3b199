import { z } from 'zod';

/** Pasted text can hold line breaks and control characters, which exports and backups refuse. */
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Returns the schema of a name or label field, which may be empty. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(WHITESPACE_AND_CONTROLS, ' '))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}
