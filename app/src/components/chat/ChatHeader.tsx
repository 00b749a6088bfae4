import { useNavigation } from '@react-navigation/native';
import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMember } from '@/hooks/useBlockMember';
import { useGoBack } from '@/hooks/useGoBack';
import { Tappable } from '@/platform/Tappable';

export function ChatHeader({ peer }: { peer: MemberSummary }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const block = useBlockMember();
  return (
    <Header
      title={peer.displayName}
      subtitle={`@${peer.handle}`}
      right={
        <>
          <IconButton
            icon="block"
            label="Block"
            onPress={() => void block(peer).then((blocked) => blocked && goBack())}
          />
          <Tappable
            role="button"
            aria-label="View profile"
            onPress={() => navigation.navigate('Profile', { id: peer.id })}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Avatar name={peer.displayName} uri={peer.avatarUrl} size={32} />
          </Tappable>
        </>
      }
    />
  );
}
