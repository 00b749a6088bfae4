import type { Group } from '@social-commerce/domain/groups/schemas';
import { MEMBERSHIP_TOPICS } from '@social-commerce/domain/people/topics';
import { sql } from 'kysely';

import { isActive } from '../access/members';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { loadGroup, type MembershipRow } from './queries';

type Place = Pick<MembershipRow, 'state'> & Partial<Pick<MembershipRow, 'invited_by' | 'withheld'>>;

/** One group's memberships, locked for a transaction, so two admins who leave at once can't both succeed. */
export class Roster {
  private constructor(
    private readonly tx: Tx,
    private readonly viewer: Viewer,
    readonly group: Group,
  ) {}

  static async lock(tx: Tx, viewer: Viewer, groupId: string): Promise<Roster> {
    await tx.db.selectFrom('groups').select('id').where('id', '=', groupId).forNoKeyUpdate().execute();
    return new Roster(tx, viewer, await loadGroup(tx.db, viewer, groupId));
  }

  find(userId: string): Promise<MembershipRow | undefined> {
    return this.tx.db
      .selectFrom('memberships')
      .selectAll()
      .where('group_id', '=', this.group.id)
      .where('user_id', '=', userId)
      .executeTakeFirst();
  }

  /** A suspended admin can't run the group, and so doesn't count. */
  async adminIds(): Promise<string[]> {
    const admins = await this.tx.db
      .selectFrom('memberships')
      .select('user_id')
      .where('group_id', '=', this.group.id)
      .where('state', '=', 'active')
      .where('role', '=', 'admin')
      .where(isActive(sql.ref('memberships.user_id')))
      .execute();
    return admins.map((admin) => admin.user_id);
  }

  /** Puts someone who isn't an active member into a new state. */
  async place(userId: string, { state, invited_by = null, withheld = false }: Place): Promise<MembershipRow> {
    const changes = { state, invited_by, withheld, created_at: this.tx.now };
    const row = await this.tx.db
      .insertInto('memberships')
      .values({ group_id: this.group.id, user_id: userId, role: 'member', ...changes })
      .onConflict((clash) => clash.columns(['group_id', 'user_id']).doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (state === 'active') {
      await this.tx.db
        .deleteFrom('group_removals')
        .where('group_id', '=', this.group.id)
        .where('user_id', '=', userId)
        .execute();
    }
    await this.announce(row);
    return row;
  }

  async makeAdmin(row: MembershipRow): Promise<MembershipRow> {
    await this.tx.db
      .updateTable('memberships')
      .set({ role: 'admin' })
      .where('group_id', '=', row.group_id)
      .where('user_id', '=', row.user_id)
      .execute();
    await this.announce(row);
    return { ...row, role: 'admin' };
  }

  async drop(row: MembershipRow): Promise<void> {
    await this.tx.db
      .deleteFrom('memberships')
      .where('group_id', '=', row.group_id)
      .where('user_id', '=', row.user_id)
      .execute();
    await this.announce(row);
  }

  /** Deletes the group, and with it its posts, invitations and requests. */
  async dissolve(): Promise<void> {
    const { id } = this.group;
    const rows = await this.tx.db
      .deleteFrom('memberships')
      .where('group_id', '=', id)
      .returningAll()
      .execute();
    await this.tx.db.deleteFrom('groups').where('id', '=', id).execute();
    for (const row of rows) this.announceToMember(row);
  }

  /** Notifies members of what the viewer did. */
  tell(userIds: string[], title: string, body: string): Promise<void> {
    const { id } = this.group;
    const actorId = this.viewer.id;
    const collapseKey = `group:${id}:${actorId}`;
    return notify(
      this.tx,
      userIds.map((userId) => ({
        userId,
        kind: 'group',
        title,
        body,
        target: { type: 'group', id },
        actorId,
        collapseKey,
      })),
    );
  }

  private announceToMember({ user_id, withheld }: MembershipRow): void {
    if (!withheld) this.tx.emit({ type: 'data.changed', userId: user_id, topics: MEMBERSHIP_TOPICS });
  }

  private async announce(row: MembershipRow): Promise<void> {
    this.announceToMember(row);
    for (const userId of await this.adminIds())
      this.tx.emit({ type: 'data.changed', userId, topics: ['groups'] });
  }
}
