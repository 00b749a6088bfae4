import { exactText } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Person } from '@social-commerce/domain/people/schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import { approvesFollowers, followeesOf, follows } from '../access/members';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { namedBy, wordsOf } from './name-match';
import { listFollows, presentPerson, visiblePeople } from './queries';

const SUGGESTION_COUNT = 10;
const CANDIDATES_OF_EACH_KIND = 100;

const positionSchema = z.tuple([z.int32(), exactText(30)]);

/** The exact handle comes first, then people the viewer follows, then names that begin with the search. */
export async function searchPeople(
  db: Db,
  viewer: Viewer,
  { q, limit, cursor }: PageQuery & { q?: string },
): Promise<Page<Person>> {
  const words = wordsOf(q);
  if (words.length === 0) {
    return listFollows(db, viewer, { ownerId: viewer.id, list: 'following' }, { limit, cursor });
  }
  const phrase = sql`fold_name(${words.join(' ')})`;
  const rank = sql<number>`case
    when users.handle = ${phrase} then 0
    when users.id in (${followeesOf(viewer.id)}) then 1
    when starts_with(users.folded_name, ${phrase}) or starts_with(users.handle, ${phrase}) then 2
    else 3
  end`;
  let matches = visiblePeople(db, viewer)
    .select(rank.as('rank'))
    .where('users.id', '<>', viewer.id)
    .where(await namedBy(db, words))
    .orderBy('rank')
    .orderBy('users.handle')
    .limit(limit + 1);
  if (cursor) {
    const [lastRank, lastHandle] = decodeCursor(cursor, positionSchema);
    matches = matches.where(sql<boolean>`(${rank}, users.handle) > (${lastRank}, ${lastHandle})`);
  }
  const rows = await matches.execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(presentPerson),
    nextCursor: last ? encodeCursor([last.rank, last.handle]) : null,
  };
}

/**
 * The most followed among the newest members, the latest public posters and those whom the viewer's people follow.
 * Everyone who approves followers is left out, so a teen's absence says nothing about their age.
 */
export function suggestPeople(db: Db, viewer: Viewer): Promise<Person[]> {
  const candidates = sql<string>`(
    (select id from users order by id desc limit ${CANDIDATES_OF_EACH_KIND})
    union
    (select author_id from posts where visibility = 'public' and group_id is null and not hidden
     order by id desc limit ${CANDIDATES_OF_EACH_KIND})
    union
    (select theirs.followee_id from follows as own
     join users on users.id = own.followee_id and not ${approvesFollowers(viewer.adultsBornBy)}
     join follows as theirs on theirs.follower_id = own.followee_id and theirs.approved
     where own.follower_id = ${viewer.id} and own.approved limit ${CANDIDATES_OF_EACH_KIND})
  )`;
  return visiblePeople(db, viewer)
    .where('users.id', 'in', candidates)
    .where('users.id', '<>', viewer.id)
    .where(sql<boolean>`not ${approvesFollowers(viewer.adultsBornBy)}`)
    .where(sql<boolean>`not ${follows(viewer.id, sql.ref('users.id'))}`)
    .orderBy(sql`(select count(*) from follows where followee_id = users.id and approved)`, 'desc')
    .orderBy('users.id', 'desc')
    .limit(SUGGESTION_COUNT)
    .execute();
}
