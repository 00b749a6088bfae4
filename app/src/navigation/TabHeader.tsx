import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Header } from '@/components/ui/Header';
import { useMe } from '@/hooks/useSession';
import { Tappable } from '@/platform/Tappable';

/** The header of a tab, which ends in the avatar that opens Profile. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Header
      title={title}
      back={false}
      right={
        <>
          {right}
          <Tappable
            role="button"
            aria-label="Your profile"
            onPress={() => navigation.navigate('Profile')}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Avatar name={me.displayName} uri={me.avatarUrl} size={32} />
          </Tappable>
        </>
      }
    />
  );
}
