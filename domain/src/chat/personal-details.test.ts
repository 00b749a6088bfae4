import { expect, test } from 'vitest';

import { personalDetailIn } from './personal-details';

test.each([
  'call 5550123',
  '555-0123',
  'whatsapp +1 (246) 555 0123',
  '246.555.0123',
  '2 4 6 5 5 5 0 1 2 3',
  '２４６５５５０１２３',
])('%s has a phone number', (text) => expect(personalDetailIn(text)).toBe('phone number'));

test.each([
  'come to 12 Bay Street',
  '#4, rockley new rd',
  "27B ST. STEPHEN'S HILL",
  '2nd Avenue Belleville',
  'Lot 15 Wanstead',
  'apt #3',
  'I live in Rendezvous by the church',
  'my address is behind the school',
  'BB15028',
])('%s has an address', (text) => expect(personalDetailIn(text)).toBe('address'));

test.each([
  'Is it still available?',
  'I can do $1,250.00 or 45.50',
  'Saturday 2027-01-09 or 16/01/2027',
  'meet at 3 pm by the park',
  'see you at 10:30 on Broad Street',
  "it's a 5 minute drive",
  'thanks a lot',
])('%s has neither', (text) => expect(personalDetailIn(text)).toBeNull());
