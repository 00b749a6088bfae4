import { z } from 'zod';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const RESET_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RESET_CODE_LENGTH = 8;
export const MAILED_CODE_MINUTES = 30;

const CODE_PROBLEM = `Enter the ${RESET_CODE_LENGTH} letters and digits of your code.`;

export const resetCodeSchema = z
  .string(CODE_PROBLEM)
  .toUpperCase()
  .overwrite((code) =>
    code
      .replace(/[^\p{L}\p{N}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .regex(new RegExp(`^[0-9A-Z]{${RESET_CODE_LENGTH}}$`), CODE_PROBLEM);
