import { accountEndpoints as endpoints } from '@social-commerce/domain/accounts/endpoints';

import { HOUR, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { openRoute, route } from '../platform/http/route';
import { createMailer } from '../platform/mail';
import { transact } from '../platform/transaction';
import { changePassword } from './change-password';
import { announceAdulthood } from './coming-of-age';
import { editProfile } from './edit-profile';
import { sweepGuessCounts } from './guessing';
import { signIn, signUp } from './join';
import { loadMe } from './queries';
import { resetPassword, sweepResetCodes } from './reset-codes';
import { ResetMail } from './reset-mail';
import { refreshSignIn, signOut, sweepSignIns } from './sign-ins';

export function accountsFeature(context: Context): Feature {
  const { db, clock } = context;
  const mailer = createMailer(context.settings, context.log);
  const resetMail = mailer && new ResetMail(context, mailer);
  return {
    routes: [
      openRoute(endpoints.signUp, ({ body }) => signUp(context, body), { perMinute: 60 }),
      openRoute(endpoints.signIn, ({ body, request }) => signIn(context, body, request.ip)),
      openRoute(endpoints.refresh, ({ body }) => refreshSignIn(context, body.refreshToken), {
        perMinute: 6000,
      }),
      openRoute(endpoints.signOut, ({ body, reply }) => {
        // A page can't empty its browser's cache, which holds photos from chats and private groups.
        reply.header('clear-site-data', '"cache"');
        return signOut(context, body.refreshToken);
      }),
      route(endpoints.me, ({ viewer }) => loadMe(db, viewer.id, context.localTime(clock()).date), {
        audience: 'signedIn',
      }),
      route(endpoints.editMe, ({ viewer, body }) => transact(context, (tx) => editProfile(tx, viewer, body))),
      route(endpoints.changePassword, ({ viewer, body }) => changePassword(context, viewer, body), {
        audience: 'signedIn',
        perMinute: 20,
      }),
      openRoute(
        endpoints.requestResetCode,
        ({ body }) => {
          resetMail?.sendLater(body.email);
          return Promise.resolve({ delivery: resetMail ? 'email' : 'operator' });
        },
        { perMinute: 30 },
      ),
      openRoute(endpoints.resetPassword, ({ body, request }) => resetPassword(context, body, request.ip)),
    ],
    stop: () => resetMail?.settle(),
    jobs: [
      { name: 'announce adulthood', everyMs: MINUTE, run: () => announceAdulthood(context) },
      { name: 'sweep reset codes', everyMs: HOUR, run: () => sweepResetCodes(db, clock()) },
      { name: 'sweep sign-ins', everyMs: HOUR, run: () => sweepSignIns(db, clock()) },
      { name: 'sweep guess counts', everyMs: HOUR, run: () => sweepGuessCounts(db, clock()) },
    ],
  };
}
