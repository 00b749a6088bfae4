import { hasPhoneNumber } from '../orders/masking';

const STREET_KINDS =
  'street|st|road|rd|avenue|ave|drive|dr|lane|ln|gap|close|crescent|terrace|gardens|heights|court|boulevard|blvd|alley|tenantry|village|park|hill';
const NOT_A_NAME = String.raw`(?!(?:am|pm|at|by|in|on|to|the|mins?|minutes?|hours?|o'?clock)\b)`;
const STREET_NAME = String.raw`(?:${NOT_A_NAME}[\p{L}'’.]+\s+){1,3}`;

const ADDRESSES = [
  // "12 Bay Street", "#4, Rockley New Rd"
  new RegExp(String.raw`(?<![:.$\d])\b\d{1,5}[a-z]?,?\s+${STREET_NAME}(?:${STREET_KINDS})\b`, 'iu'),
  // "2nd Avenue"
  /\b\d{1,2}(?:st|nd|rd|th)\s+(?:avenue|ave|street)\b/i,
  // "Lot 15", "Apt. #3"
  /\b(?:lot|apt|apartment|flat|house)\.?\s*(?:#|no\.?|number)?\s*\d/i,
  // Many homes here have no number, so the sentence has to give it away.
  /\b(?:(?:i|we)\s+live\s+(?:at|on|in)|(?:my|our)\s+(?:home\s+)?(?:address\s*(?:is\b|:)|house\s+is\b))/i,
  /\bBB\s?\d{5}\b/i,
];

/** What a teen is asked to think about before sending it. It only prompts a question, so it errs towards asking. */
export function personalDetailIn(text: string): 'phone number' | 'address' | null {
  if (hasPhoneNumber(text)) return 'phone number';
  return ADDRESSES.some((address) => address.test(text)) ? 'address' : null;
}
