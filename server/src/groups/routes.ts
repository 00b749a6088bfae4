import { groupEndpoints as endpoints } from '@social-commerce/domain/groups/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { approveRequest, closeGroup, inviteMember, promoteMember, removeMember } from './admin-tools';
import { createGroup } from './create';
import { joinGroup, leaveGroup } from './joining';
import { listMembers, searchInvitees } from './member-lists';
import { listOwnGroups, loadGroup, searchGroups } from './queries';

export function groupsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(
        endpoints.create,
        ({ viewer, body }) => transact(context, (tx) => createGroup(tx, viewer, body)),
        {
          perMinute: 20,
        },
      ),
      route(endpoints.search, ({ viewer, query }) => searchGroups(db, viewer, query)),
      route(endpoints.mine, ({ viewer, query }) => listOwnGroups(db, viewer, query)),
      route(endpoints.get, ({ viewer, params }) => loadGroup(db, viewer, params.id)),
      route(endpoints.members, ({ viewer, params, query }) => listMembers(db, viewer, params.id, query)),
      route(endpoints.invitees, ({ viewer, params, query }) => searchInvitees(db, viewer, params.id, query), {
        perMinute: 240,
      }),
      route(
        endpoints.join,
        ({ viewer, params }) => transact(context, (tx) => joinGroup(tx, viewer, params.id)),
        {
          perMinute: 60,
        },
      ),
      route(endpoints.leave, ({ viewer, params }) =>
        transact(context, (tx) => leaveGroup(tx, viewer, params.id)),
      ),
      route(endpoints.close, ({ viewer, params }) =>
        transact(context, (tx) => closeGroup(tx, viewer, params.id)),
      ),
      route(
        endpoints.invite,
        ({ viewer, params, body }) => transact(context, (tx) => inviteMember(tx, viewer, params.id, body)),
        { perMinute: 60 },
      ),
      route(endpoints.approve, ({ viewer, params }) =>
        transact(context, (tx) => approveRequest(tx, viewer, params)),
      ),
      route(endpoints.promote, ({ viewer, params }) =>
        transact(context, (tx) => promoteMember(tx, viewer, params)),
      ),
      route(endpoints.remove, ({ viewer, params }) =>
        transact(context, (tx) => removeMember(tx, viewer, params)),
      ),
    ],
  };
}
