import {
  ADULTS,
  at,
  EVEN_SUSPENDED,
  MEMBERS,
  members,
  MODERATORS,
  OK,
  OWNER_SEES,
  row,
  UNBLOCKED,
  type Verdicts,
} from '../row';
import type { World } from '../world';

const BECAUSE = { reason: 'Checked it' };
/** Nobody reports themselves. */
const OTHERS = { ...UNBLOCKED, owner: 403 };

const REPORTABLE: [about: string, Verdicts, targetType: string, (w: World) => { id: string }][] = [
  ['a post', OTHERS, 'post', (w) => w.post],
  ["a private group's post", OWNER_SEES, 'post', (w) => w.privatePost],
  ['a comment', OTHERS, 'comment', (w) => w.comment],
  ['a reel', OTHERS, 'reel', (w) => w.reel],
  ['a listing', OTHERS, 'listing', (w) => w.sale],
  ['alcohol', { ...ADULTS, owner: 403 }, 'listing', (w) => w.adultSale],
  ['a store', OTHERS, 'store', (w) => w.own.owner.store],
  ['a group', members(OK, { owner: 403 }), 'group', (w) => w.privateGroup],
  ['a message to the owner', OWNER_SEES, 'message', (w) => w.message],
  ['a teen', MEMBERS, 'user', (w) => w.youth],
  ['an ad for adults', members(OK, { teen: 404 }), 'promotion', (w) => w.adultsPromotion],
];

const caseOf = ({ id }: { id: string }) => ({ params: { targetType: 'listing', targetId: id } });

export const MODERATION_ROWS = [
  ...REPORTABLE.map(([about, verdicts, targetType, target]) =>
    row('POST /reports', about, verdicts, (w) => ({
      body: { targetType, targetId: target(w).id, reason: 'spam' },
    })),
  ),
  row('GET /me/verdicts/:id', 'a hidden listing', MEMBERS, (w) => at(w.hiddenSale)),
  row('GET /me/suspension', 'their own', EVEN_SUSPENDED),
  row('GET /moderation/reports', 'the queue', MODERATORS),
  row('GET /moderation/reports/:targetType/:targetId', 'a hidden listing', MODERATORS, (w) =>
    caseOf(w.hiddenSale),
  ),
  row('GET /moderation/reports/:targetType/:targetId', 'an auction', MODERATORS, (w) => caseOf(w.auction)),
  row('POST /moderation/reports/:targetType/:targetId/decision', 'hiding', MODERATORS, (w) => ({
    ...caseOf(w.auction),
    body: { ...BECAUSE, decision: 'hide' },
  })),
  row('GET /moderation/members', 'a search', MODERATORS, () => ({ query: { q: 'member' } })),
  row('GET /moderation/members/:id', 'a teen', MODERATORS, (w) => at(w.youth)),
  row('POST /moderation/members/:id/suspend', 'a member', MODERATORS, (w) => at(w.applicant, BECAUSE)),
  row('POST /moderation/members/:id/reinstate', 'the suspended member', MODERATORS, (w) =>
    at(w.suspended, BECAUSE),
  ),
  row('POST /moderation/members/:id/birth-date', "the teen's", MODERATORS, (w) =>
    at(w.teen, { ...BECAUSE, birthDate: '1990-01-01' }),
  ),
  row('GET /moderation/flags', 'the queue', MODERATORS),
  row('POST /moderation/flags/:id/decision', 'clearing', MODERATORS, (w) =>
    at(w.flaggedSale, { ...BECAUSE, decision: 'clear' }),
  ),
  row('GET /moderation/deletions', 'the queue', MODERATORS),
  row('POST /moderation/deletions/:id/purge', 'a deleted account', MODERATORS, (w) => at(w.leaver)),
  row('GET /moderation/log', 'the log', MODERATORS),
];
