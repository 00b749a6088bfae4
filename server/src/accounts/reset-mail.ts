import { MAILED_CODE_MINUTES } from '@social-commerce/domain/accounts/reset-code';

import { MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Mailer } from '../platform/mail';
import { transact } from '../platform/transaction';
import { issueResetCode, type IssuedCode } from './reset-codes';

/** Keeps a stranger from filling a member's mailbox. */
const MAX_LIVE_CODES = 3;

function issueUnlessPlenty(context: Context, email: string): Promise<IssuedCode | undefined> {
  return transact(context, async (tx) => {
    const user = await tx.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('status', '<>', 'deleting')
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) return undefined;
    const live = await tx.db
      .selectFrom('reset_codes')
      .select('code_hash')
      .where('user_id', '=', user.id)
      .where('expires_at', '>', tx.now)
      .execute();
    if (live.length >= MAX_LIVE_CODES) return undefined;
    return issueResetCode(context, tx, user.id, MAILED_CODE_MINUTES * MINUTE);
  });
}

async function mailCode(context: Context, mailer: Mailer, email: string): Promise<void> {
  const issued = await issueUnlessPlenty(context, email);
  if (!issued) return;
  const sent = await mailer.send({
    to: email,
    subject: 'Your Social Commerce reset code',
    text: [
      `Your code is ${issued.code}`,
      `Type it into the app within ${MAILED_CODE_MINUTES} minutes to choose a new password.`,
      'Keep it to yourself: no buyer, seller or moderator ever needs it.',
      "If you didn't ask for it, do nothing. Your password stays as it is.",
    ].join('\n\n'),
  });
  if (!sent) await context.db.deleteFrom('reset_codes').where('code_hash', '=', issued.hash).execute();
}

/** Mails codes after the request is answered, so neither its time nor its outcome tells who is a member. */
export class ResetMail {
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    private readonly context: Context,
    private readonly mailer: Mailer,
  ) {}

  sendLater(email: string): void {
    const sending = mailCode(this.context, this.mailer, email)
      .catch((error: unknown) => this.context.log.error({ err: error }, 'A reset code was not issued'))
      .finally(() => this.underWay.delete(sending));
    this.underWay.add(sending);
  }

  async settle(): Promise<void> {
    await Promise.all(this.underWay);
  }
}
