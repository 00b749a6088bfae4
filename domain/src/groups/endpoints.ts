import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, idSchema, plainText, requiredText, searchTextSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { mediaUrlSchema } from '../media/schemas';
import {
  groupMemberSchema,
  groupPrivacySchema,
  groupSchema,
  groupTopicSchema,
  inviteeSchema,
  MAX_GROUP_NAME,
  membershipSchema,
  membershipStateSchema,
} from './schemas';

const memberParams = idParams.extend({ userId: idSchema });
const byState = pageQuerySchema.extend({ state: membershipStateSchema.default('active') });

export const groupEndpoints = {
  create: {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group, with you as its admin',
    body: z.object({
      name: requiredText(MAX_GROUP_NAME, 'Give the group a name.'),
      topic: groupTopicSchema,
      description: plainText(5000).default(''),
      privacy: groupPrivacySchema,
      coverUrl: mediaUrlSchema.nullish(),
      clientId: clientIdSchema,
    }),
    response: groupSchema,
    status: 201,
  },
  search: {
    method: 'GET',
    path: '/groups',
    summary: 'Find groups by name or topic, newest first',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional(), topic: groupTopicSchema.optional() }),
    response: pageOf(groupSchema),
  },
  mine: {
    method: 'GET',
    path: '/me/groups',
    summary: 'The groups you have joined, been invited to or asked to join',
    query: byState,
    response: pageOf(groupSchema),
  },
  get: { method: 'GET', path: '/groups/:id', summary: 'A group', params: idParams, response: groupSchema },
  join: {
    method: 'POST',
    path: '/groups/:id/join',
    summary: 'Join, accept an invitation, or ask to join a private group',
    params: idParams,
    response: membershipSchema,
  },
  leave: {
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave, decline an invitation, or take back a request',
    params: idParams,
  },
  close: {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group and its posts, as an admin who is its only member',
    params: idParams,
  },
  invite: {
    method: 'POST',
    path: '/groups/:id/invites',
    summary: 'Invite a member, as an admin',
    params: idParams,
    body: z.object({ userId: idSchema, clientId: clientIdSchema }),
    response: membershipSchema.pick({ groupId: true, userId: true, state: true }),
    status: 201,
  },
  invitees: {
    method: 'GET',
    path: '/groups/:id/invitees',
    summary: 'Find people to invite, as an admin, each with their place in the group',
    params: idParams,
    query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: pageOf(inviteeSchema),
  },
  members: {
    method: 'GET',
    path: '/groups/:id/members',
    summary: "A group's members, oldest first. Admins can also list requests and invitations",
    params: idParams,
    query: byState,
    response: pageOf(groupMemberSchema),
  },
  approve: {
    method: 'POST',
    path: '/groups/:id/members/:userId/approve',
    summary: 'Approve a request to join, as an admin',
    params: memberParams,
    response: membershipSchema,
  },
  promote: {
    method: 'POST',
    path: '/groups/:id/members/:userId/promote',
    summary: 'Make a member an admin, as an admin',
    params: memberParams,
    response: membershipSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, decline a request or withdraw an invitation, as an admin',
    params: memberParams,
  },
} as const satisfies Record<string, Endpoint>;
