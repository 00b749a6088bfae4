import { useNavigation } from '@react-navigation/native';
import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { AccountSummary } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';

import { ACCOUNT_TAGS } from './deskWords';

interface Props {
  member: MemberSummary & Partial<AccountSummary>;
  /** Follows the handle. */
  note?: string;
  className?: string;
}

/** Leads to the page where a moderator suspends a member or corrects their birth date. */
export function AccountRow({ member, note, className }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, handle, avatarUrl, status = 'active' } = member;
  return (
    <Row
      title={displayName}
      subtitle={note ? `@${handle} · ${note}` : `@${handle}`}
      leading={<Avatar name={displayName} uri={avatarUrl} size={40} />}
      trailing={status === 'active' ? undefined : <Tag {...ACCOUNT_TAGS[status]} />}
      className={className}
      onPress={() => navigation.navigate('DeskAccount', { id })}
    />
  );
}
