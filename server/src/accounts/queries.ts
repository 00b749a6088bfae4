import type { Me, MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { abilitiesOf, isTeen } from '@social-commerce/domain/age/policy';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../platform/database/tables';

/** Selects the summary of the member whose id is in `column`. It is null where that column is. */
export function memberSummary<Summary extends MemberSummary | null = MemberSummary>(
  column: string,
): RawBuilder<Summary> {
  return sql`(
    select to_json(summary) from (
      select person.id, person.handle, person.display_name as "displayName", person.avatar_url as "avatarUrl"
      from users as person where person.id = ${sql.ref(column)}
    ) as summary
  )`;
}

export async function loadMe(db: Db, userId: string, today: CalendarDate): Promise<Me> {
  const user = await db
    .selectFrom('users')
    .leftJoin('stores', 'stores.owner_id', 'users.id')
    .selectAll('users')
    .select('stores.id as store_id')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const abilities = abilitiesOf(user.birth_date, today);
  const teen = isTeen(user.birth_date, today);
  const cameOfAge = user.came_of_age_for === user.birth_date;
  const ageNote = teen ? 'welcome' : cameOfAge ? 'adult' : null;
  return {
    id: user.id,
    handle: user.handle,
    displayName: user.display_name,
    avatarUrl: user.avatar_url,
    email: user.email,
    birthDate: user.birth_date,
    bio: user.bio,
    status: user.status,
    pushToken: user.push_token,
    approveFollowers: user.approve_followers || !abilities.reachStrangers,
    isModerator: user.is_moderator,
    isTeen: teen,
    ageNote: ageNote === user.age_note_read ? null : ageNote,
    abilities,
    storeId: user.store_id,
    createdAt: user.created_at.toISOString(),
  };
}
