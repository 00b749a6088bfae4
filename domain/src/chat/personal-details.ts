// Seven digits, as in a Barbados number without its area code, with the gaps that people type.
const PHONE_NUMBER = /\p{Nd}(?:[\s().\-–/]{0,3}\p{Nd}){6,}/u;
const DATE = /\b(?:\d{4}[-/.]\d{1,2}[-/.]\d{1,2}|\d{1,2}[-/.]\d{1,2}[-/.](?:19|20)\d{2})\b/g;
const AMOUNT = /(?:\$\s*\d+|\b\d{1,3}(?:,\d{3})+)(?:\.\d\d)?\b|\b\d+\.\d\d\b(?![.\-\s]?\d)/g;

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
export function personalDetailIn(typed: string): 'phone number' | 'address' | null {
  const text = typed.normalize('NFKC');
  if (PHONE_NUMBER.test(text.replace(DATE, '_').replace(AMOUNT, '_'))) return 'phone number';
  return ADDRESSES.some((address) => address.test(text)) ? 'address' : null;
}
