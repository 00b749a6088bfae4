import { accountEndpoints as endpoints } from '@social-commerce/domain/accounts/endpoints';

import { HOUR } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { openRoute, route } from '../platform/http/route';
import { sweepGuessCounts } from './guessing';
import { signIn, signUp } from './join';
import { loadMe } from './queries';
import { refreshSignIn, signOut, sweepSignIns } from './sign-ins';

export function accountsFeature(context: Context): Feature {
  const { db, clock } = context;
  return {
    routes: [
      openRoute(endpoints.signUp, ({ body }) => signUp(context, body), { perMinute: 60 }),
      openRoute(endpoints.signIn, ({ body, request }) => signIn(context, body, request.ip)),
      openRoute(endpoints.refresh, ({ body }) => refreshSignIn(context, body.refreshToken), {
        perMinute: 6000,
      }),
      openRoute(endpoints.signOut, ({ body }) => signOut(context, body.refreshToken)),
      route(endpoints.me, ({ viewer }) => loadMe(db, viewer.id, context.localTime(clock()).date), {
        audience: 'signedIn',
      }),
    ],
    jobs: [
      { name: 'sweep sign-ins', everyMs: HOUR, run: () => sweepSignIns(db, clock()) },
      { name: 'sweep guess counts', everyMs: HOUR, run: () => sweepGuessCounts(db, clock()) },
    ],
  };
}
