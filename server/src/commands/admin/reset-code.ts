import { issueResetCode } from '../../accounts/reset-codes';
import { DAY } from '../../platform/clock';
import { transact } from '../../platform/transaction';
import { memberCommand } from './command';

/** For an operator without a mail server, who passes the code on by hand. */
export const resetCode = memberCommand('reset-code', async (context, member) => {
  const { code } = await transact(context, (tx) => issueResetCode(context, tx, member.id, DAY));
  return (
    `The reset code for @${member.handle} is ${code}. It works once, within 24 hours.\n` +
    'It opens the account, so make sure that you give it to its owner.'
  );
});
