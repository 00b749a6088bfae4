import { z } from 'zod';

/** Whole hundredths of a currency unit. */
export type Cents = number;

export const MAX_CENTS: Cents = 999_999_999;

const WIRE_AMOUNT = /^(0|[1-9]\d{0,11})(\.\d\d)?$/;

/** Reads an amount that `amountSchema` or `priceSchema` has checked. */
export function toCents(amount: string): Cents {
  return Number(amount.includes('.') ? amount.replace('.', '') : `${amount}00`);
}

export function toAmount(cents: Cents): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function toOptionalAmount(cents: Cents | null): string | null {
  return cents === null ? null : toAmount(cents);
}

/** For people to read: "BBD 1,234.50". A code, because several currencies in the region share "$". */
export function formatMoney(amount: string, currency: string): string {
  return `${currency} ${amount.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** An amount in a response. */
export const amountSchema = z.string().regex(/^\d+\.\d\d$/);

const SPELLING_PROBLEM = 'Send the amount as a string, such as "105" or "105.00".';

/** A price or a bid in a request. */
export const priceSchema = z
  .string(SPELLING_PROBLEM)
  .regex(WIRE_AMOUNT, { error: SPELLING_PROBLEM, abort: true })
  .refine((amount) => toCents(amount) >= 1, 'The amount must be at least 0.01.')
  .refine((amount) => toCents(amount) <= MAX_CENTS, 'The amount can be at most 9,999,999.99.');

export const DEFAULT_CURRENCY = 'BBD';
