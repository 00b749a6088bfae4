import { MAX_CENTS, toAmount } from './amount';

/** Either the amount as the API takes it, or a sentence that names what is wrong. */
export type TypedAmount = { amount: string; problem?: undefined } | { amount?: undefined; problem: string };

const SYMBOLS: Record<string, string> = { BBD: 'BDS', EUR: '€', GBP: '£' };

const UNGROUPED = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;

function withoutCurrency(text: string, currency: string | undefined): string {
  const marks = [currency, currency && SYMBOLS[currency], '$'];
  return marks.reduce<string>((rest, mark) => {
    if (mark && rest.startsWith(mark)) return rest.slice(mark.length).trim();
    return mark && rest.endsWith(mark) ? rest.slice(0, -mark.length).trim() : rest;
  }, text);
}

function centsOf(digits: string): number | undefined {
  const [, whole, fraction] = UNGROUPED.exec(digits) ?? [];
  const [, groups, , groupedFraction] = GROUPED.exec(digits) ?? [];
  const units = whole ?? groups?.replace(/\D/g, '');
  return units === undefined ? undefined : Number(units + (fraction ?? groupedFraction ?? '').padEnd(2, '0'));
}

/** Reads a price or a bid as people type it. With `currency`, its code or symbol may stand beside the number. */
export function readTypedAmount(typed: string, currency?: string): TypedAmount {
  const text = withoutCurrency(typed.normalize('NFKC').replace(/\s+/g, ' ').trim().toUpperCase(), currency);
  if (text === '') return { problem: 'Enter an amount.' };
  if (/^[-−–]/.test(text)) return { problem: "The amount can't be negative." };
  if (/[^\d ,.']/.test(text) || !/\d/.test(text)) return { problem: 'Use digits, such as 45 or 45.50.' };
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const either = `${text.replace('.', '')} or ${text.slice(0, -1)}`;
    return { problem: `${text} could mean thousands or cents. Type ${either}.` };
  }

  const cents = centsOf(text);
  if (cents === undefined) {
    const hasExtraDecimals = /[.,]\d{3,}$/.test(text) && centsOf(text.replace(/[.,]\d+$/, '')) !== undefined;
    return {
      problem: hasExtraDecimals ? 'Use at most two decimal places.' : 'Check the separators, as in 1,234.50.',
    };
  }
  if (cents < 1) return { problem: 'The amount must be at least 0.01.' };
  if (cents > MAX_CENTS) return { problem: 'The amount can be at most 9,999,999.99.' };
  return { amount: toAmount(cents) };
}
