import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProtectionList } from '@/components/protections/ProtectionList';
import { FollowerApproval } from '@/components/settings/FollowerApproval';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';

export function ProtectionsScreen(): ReactElement {
  const navigation = useNavigation();
  const { isTeen } = useMe();
  return (
    <Screen scroll header={<Header title={isTeen ? 'Your protections' : 'What changed at 18'} />}>
      <Text tone="secondary">
        {isTeen
          ? 'These come with every account under 18, and lift on your 18th birthday. The app tells no other member your age.'
          : 'At 18 the teen limits lift. This setting changes only when you change it.'}
      </Text>
      {!isTeen && (
        <Section flush>
          <FollowerApproval />
        </Section>
      )}
      <ProtectionList age={isTeen ? 'teen' : 'adult'} />
      <Section flush>
        <Row
          icon="support"
          title="Get help"
          subtitle={
            isTeen ? 'Your reports go to the top of the queue. Wrong birth date? Ask here too.' : undefined
          }
          onPress={() => navigation.navigate('Info', { page: 'safety' })}
        />
      </Section>
    </Screen>
  );
}
