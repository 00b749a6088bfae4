import { useNavigation, StackActions } from '@react-navigation/native';
import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';

interface Props {
  person: MemberSummary;
  /** Follows the handle, such as "Admin". */
  detail?: string;
  trailing?: ReactNode;
  /** Turn it off where the profile can't be opened. */
  opensProfile?: boolean;
}

export function PersonRow({ person, detail, trailing, opensProfile = true }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar name={person.displayName} uri={person.avatarUrl} />}
      title={person.displayName}
      subtitle={detail ? `@${person.handle} · ${detail}` : `@${person.handle}`}
      trailing={trailing}
      onPress={
        opensProfile ? () => navigation.dispatch(StackActions.push('Profile', { id: person.id })) : undefined
      }
    />
  );
}
