import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** The input limit of bcrypt, with which the server hashes passwords. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_TEXT = 'Enter an email address such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_TEXT, abort: true })
  // Zod's default pattern refuses the non-ASCII addresses that the server accepts.
  .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, INVALID_EMAIL_TEXT);

export const passwordSchema = z
  .string()
  .normalize()
  .min(1, 'Enter a password.')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

export const newPasswordSchema = passwordSchema.refine(
  (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8 digits from the email.');
