const HIDDEN = '[hidden]';

const ENDINGS =
  'com|net|org|edu|gov|info|biz|io|co|me|ly|gg|tv|app|dev|xyz|link|site|shop|online|bb|tt|jm|uk|ca';

const LINK_PATTERNS = [
  /(?:\b[a-z]{2,12}:\/\/|\bwww\.)\S+/gi,
  /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g,
  // A bare name counts with a path or a known ending, so that "thanks.See you" stays readable.
  /\b(?:[a-z0-9-]{1,63}\.){1,5}[a-z]{2,12}\/\S*/gi,
  new RegExp(String.raw`\b(?:[a-z0-9-]{1,63}(?:\.|\s?[([]dot[)\]]\s?|\sdot\s)){1,5}(?:${ENDINGS})\b`, 'gi'),
];

const DIGIT = String.raw`(?:\p{Nd}|\b(?:zero|one|two|three|four|five|six|seven|eight|nine)\b)`;
const SEVEN_DIGITS = new RegExp(String.raw`[+(]{0,2}${DIGIT}(?:[\s().\p{Pd}/_*]{0,3}${DIGIT}){6,}`, 'giu');
const DATE = /^(?:20\d\d-[01]\d-[0-3]\d|[0-3]?\d\/[0-3]?\d\/20\d\d)$/;

/** Hides phone numbers, links and e-mail addresses in what a stranger wrote to a teen. */
export function maskContactDetails(text: string): string {
  // Full-width letters and invisible characters would otherwise slip a number past the patterns.
  const plain = text.normalize('NFKC').replace(/\p{Cf}|\uFE0F|\u20E3/gu, '');
  const masked = LINK_PATTERNS.reduce((result, pattern) => result.replace(pattern, HIDDEN), plain).replace(
    SEVEN_DIGITS,
    (digits) => (DATE.test(digits) ? digits : HIDDEN),
  );
  return masked === plain ? text : masked;
}

export function hasPhoneNumber(text: string): boolean {
  return (text.normalize('NFKC').match(SEVEN_DIGITS) ?? []).some((digits) => !DATE.test(digits));
}
