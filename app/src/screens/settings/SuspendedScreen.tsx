import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMeQuery } from '@/api/me';
import { useOwnSuspensionQuery } from '@/api/moderation';
import { Loaded } from '@/components/lists/Loaded';
import { OwnDataRows } from '@/components/settings/OwnDataRows';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';

/** Stands in for the whole app while a member is suspended. */
export function SuspendedScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMeQuery(undefined);
  const toast = useToast();
  const [checkAgain, checking] = useTask(async () => {
    const { status } = await me.refetch().unwrap();
    if (status === 'suspended') toast('Your account is still suspended.', 'info');
  });
  return (
    <Screen scroll header={<Header title="Account suspended" back={false} />}>
      <Text>
        A moderator suspended your account. Others can&apos;t see your profile, posts or listings. Your live
        auctions, bids and open orders were cancelled.
      </Text>
      <Loaded query={useOwnSuspensionQuery(undefined)}>
        {({ reason }) => reason && <Notice tone="warning" title="The moderator's reason" message={reason} />}
      </Loaded>
      <Section flush title="What you can do">
        <Row
          icon="support-agent"
          title="Contact us"
          subtitle="If you think this is a mistake"
          onPress={() => navigation.navigate('Info', { page: 'safety' })}
        />
        <OwnDataRows />
      </Section>
      <Button label="Check again" variant="secondary" loading={checking} onPress={() => void checkAgain()} />
      <SignOutButton />
    </Screen>
  );
}
