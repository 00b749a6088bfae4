import type { AccountFile } from '@social-commerce/domain/moderation/schemas';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useReinstateAccountMutation, useSuspendAccountMutation } from '@/api/moderation';
import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { formatDay } from '@/lib/dates';

import { BirthDateCorrection } from './BirthDateCorrection';
import { DecisionButton } from './DecisionButton';
import { ACCOUNT_TAGS } from './deskWords';

export function AccountDetails({ account }: { account: AccountFile }): ReactElement {
  const [suspend] = useSuspendAccountMutation();
  const [reinstate] = useReinstateAccountMutation();
  const params = { id: account.id };
  return (
    <>
      <Section flush>
        <Row
          title={account.displayName}
          subtitle={`@${account.handle}`}
          leading={<Avatar name={account.displayName} uri={account.avatarUrl} />}
          trailing={<Tag {...ACCOUNT_TAGS[account.status]} />}
        />
        <Row
          icon="cake"
          title="Date of birth"
          subtitle={format(parseISO(account.birthDate), 'd MMMM yyyy')}
          trailing={account.isTeen && <Tag label="Under 18" tone="warning" />}
        />
        <Row icon="event" title="Joined" subtitle={formatDay(account.createdAt)} />
        <Row
          icon="outlined-flag"
          title="Reports about them"
          subtitle={`${account.openReports} open, ${account.upheldReports} upheld`}
        />
      </Section>
      {account.suspensionReason && (
        <Notice tone="warning" title="Why they are suspended" message={account.suspensionReason} />
      )}
      {account.isModerator ? (
        <Notice message="This is a moderator. The operator must revoke that role before anyone can act on the account." />
      ) : (
        <View className="gap-2">
          <BirthDateCorrection id={account.id} />
          {account.status === 'active' && (
            <DecisionButton
              destructive
              label="Suspend"
              consequence="They are signed out and their content is hidden. Their live auctions, bids and open orders are cancelled for good. They see your reason."
              done="Account suspended"
              onDecide={(reason) => suspend({ params, body: { reason } }).unwrap()}
            />
          )}
          {account.status === 'suspended' && (
            <DecisionButton
              label="Reinstate"
              consequence="They can use the app again, and their posts and listings come back."
              done="Account reinstated"
              onDecide={(reason) => reinstate({ params, body: { reason } }).unwrap()}
            />
          )}
        </View>
      )}
    </>
  );
}
