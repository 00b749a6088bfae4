import type { Actor } from './row';
import type { People } from './world';

/** Text that the world plants, each piece in one place, so that finding it in an answer says what leaked. */
export const PLANTED = {
  ownPin: { lat: 13.097512, lng: -59.616734, label: 'Cheapside' },
  agreedPin: { lat: 13.063849, lng: -59.543218, label: 'Oistins' },
  movedPin: { lat: 13.251673, lng: -59.642871, label: 'Speightstown' },
  ownMaximum: '888.83',
  rivalMaximum: '777.79',
  address: '14 Tamarind Gap',
  phone: '246 555 0142',
  alcohol: 'Old Brigand',
  namedInText: 'Cockspur rum',
  underReview: 'Disputed',
  followersOnly: 'For my followers',
  privateGroup: 'Between members',
  directMessage: 'Just between us',
  withheld: 'Hello from a stranger',
  teensOnlyFollowers: 'Made after school',
  bySuspended: 'From the suspended',
  byLeaver: 'From the departed',
  byOwner: 'Mahogany',
  adultsAd: 'Late night fete',
  reportNote: 'Told in confidence',
} as const;

interface Secret {
  name: string;
  text: string;
  knownTo: Actor[];
  /** A moderator may also meet it on a route under `/moderation`. */
  atTheDesk?: true;
}

const ADULTS: Actor[] = ['stranger', 'owner', 'moderator'];

/** Every answer and frame in the matrix is searched for all of these. */
export function secretsOf(people: People): Secret[] {
  const pin = (name: string, { lat, lng }: { lat: number; lng: number }) =>
    [lat, lng].map((degrees): Secret => ({ name, text: String(degrees), knownTo: ['owner'] }));
  return [
    ...pin("a seller's exact pin", PLANTED.ownPin),
    ...pin('the exact pin of an accepted order', PLANTED.agreedPin),
    ...pin('a pin that moved after the sale and the block', PLANTED.movedPin),
    { name: "one's own maximum", text: PLANTED.ownMaximum, knownTo: ['owner'] },
    { name: "a rival's maximum", text: PLANTED.rivalMaximum, knownTo: [] },
    { name: 'who bid', text: people.rival.user.handle, knownTo: ['owner'], atTheDesk: true },
    { name: "a buyer's address", text: PLANTED.address, knownTo: ['owner'] },
    { name: 'an e-mail address', text: people.owner.user.email, knownTo: ['owner'], atTheDesk: true },
    { name: "a teen's birth date", text: people.youth.user.birthDate, knownTo: [], atTheDesk: true },
    { name: 'a phone number in a note to a teen', text: PLANTED.phone, knownTo: ['stranger'] },
    { name: 'adult goods', text: PLANTED.alcohol, knownTo: ADULTS },
    { name: 'adult goods named in the text', text: PLANTED.namedInText, knownTo: ADULTS },
    { name: 'an ad for adults', text: PLANTED.adultsAd, knownTo: [...ADULTS, 'blocked'] },
    { name: 'content under review', text: PLANTED.underReview, knownTo: ['owner'], atTheDesk: true },
    { name: 'a post for followers', text: PLANTED.followersOnly, knownTo: ['owner'] },
    { name: "a private group's post", text: PLANTED.privateGroup, knownTo: ['owner'] },
    { name: 'a direct message', text: PLANTED.directMessage, knownTo: ['owner'] },
    { name: 'a withheld message', text: PLANTED.withheld, knownTo: ['stranger'] },
    { name: "a teen's post or reel", text: PLANTED.teensOnlyFollowers, knownTo: ['owner'] },
    {
      name: "a suspended member's content",
      text: PLANTED.bySuspended,
      knownTo: ['suspended'],
      atTheDesk: true,
    },
    { name: "a deleted member's content", text: PLANTED.byLeaver, knownTo: [] },
    { name: "a blocker's content", text: PLANTED.byOwner, knownTo: [...ADULTS, 'teen'] },
    { name: "a report's note", text: PLANTED.reportNote, knownTo: [], atTheDesk: true },
    { name: 'a password hash', text: '$argon2', knownTo: [] },
  ];
}

export function leaksIn(text: string, people: People, reader: Actor, onDeskRoute = false) {
  const mayKnow = ({ knownTo, atTheDesk }: Secret) =>
    knownTo.includes(reader) || (atTheDesk && onDeskRoute && reader === 'moderator');
  return secretsOf(people)
    .filter((secret) => text.includes(secret.text) && !mayKnow(secret))
    .map(({ name }) => `${reader} was shown ${name}`);
}
