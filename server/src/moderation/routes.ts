import { moderationEndpoints as endpoints } from '@social-commerce/domain/moderation/endpoints';
import type { AccountFile } from '@social-commerce/domain/moderation/schemas';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route, type Route } from '../platform/http/route';
import { transact, type Tx } from '../platform/transaction';
import { listAccounts, loadAccountFile, suspensionReason } from './accounts';
import { correctBirthDate } from './birth-date';
import { listCases, loadCase } from './cases';
import { decideCase } from './decide';
import { decideFlag, listFlags } from './flags';
import { listLog } from './log';
import { reinstate, suspend } from './suspension';

export function moderationFeature(context: Context): Feature {
  const { db } = context;

  function changeAccount(
    viewer: Viewer,
    id: string,
    change: (tx: Tx) => Promise<void>,
  ): Promise<AccountFile> {
    return transact(context, async (tx) => {
      await change(tx);
      return loadAccountFile(tx.db, viewer, id, tx.today);
    });
  }

  const desk = [
    route(endpoints.cases, ({ viewer, query }) => listCases(db, viewer, query)),
    route(endpoints.case, ({ viewer, params }) => loadCase(db, viewer, params)),
    route(endpoints.decide, ({ viewer, params, body }) =>
      transact(context, (tx) => decideCase(tx, viewer, params, body)),
    ),
    route(endpoints.accounts, ({ query }) => listAccounts(db, query)),
    route(endpoints.account, ({ viewer, params }) =>
      loadAccountFile(db, viewer, params.id, context.localTime(context.clock()).date),
    ),
    route(endpoints.suspend, ({ viewer, params: { id }, body }) =>
      changeAccount(viewer, id, (tx) => suspend(tx, viewer, id, body.reason)),
    ),
    route(endpoints.reinstate, ({ viewer, params: { id }, body }) =>
      changeAccount(viewer, id, (tx) => reinstate(tx, viewer, id, body.reason)),
    ),
    route(endpoints.correctBirthDate, ({ viewer, params: { id }, body }) =>
      changeAccount(viewer, id, (tx) => correctBirthDate(tx, viewer, id, body)),
    ),
    route(endpoints.flags, ({ viewer, query }) => listFlags(db, viewer, query)),
    route(endpoints.decideFlag, ({ viewer, params, body }) =>
      transact(context, (tx) => decideFlag(tx, viewer, params.id, body)),
    ),
    route(endpoints.log, ({ query }) => listLog(db, query)),
  ];
  return {
    routes: [
      ...desk.map((each): Route => ({ ...each, audience: 'moderator' })),
      route(endpoints.ownSuspension, async ({ viewer }) => ({ reason: await suspensionReason(db, viewer) }), {
        audience: 'signedIn',
      }),
    ],
  };
}
