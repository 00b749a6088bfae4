import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { InfoLinks } from '@/components/info/InfoLinks';
import { AppearanceChoice } from '@/components/settings/AppearanceChoice';
import { OwnDataRows } from '@/components/settings/OwnDataRows';
import { FollowerApproval } from '@/components/settings/FollowerApproval';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useSession';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Screen scroll header={<Header title="Settings" />}>
      {me.isModerator && (
        <Section flush>
          <Row
            icon="shield"
            title="Moderator's desk"
            subtitle="Reports, promotions, orders and members"
            onPress={() => navigation.navigate('Desk')}
          />
        </Section>
      )}
      <Section flush title="Account" description={me.email}>
        <Row icon="person-outline" title="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <Row
          icon="notifications-none"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationChoices')}
        />
        <Row
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Section>
      <Section flush title="Buying and selling">
        <Row icon="receipt-long" title="Orders" onPress={() => navigation.navigate('Orders')} />
        <Row icon="gavel" title="My bids" onPress={() => navigation.navigate('MyBids')} />
        <Row icon="storefront" title="My store" onPress={() => navigation.navigate('MyStore')} />
        <Row icon="campaign" title="My promotions" onPress={() => navigation.navigate('Promotions')} />
      </Section>
      <Section flush title="Privacy">
        {me.isTeen && (
          <Row
            icon="verified-user"
            title="Your protections"
            onPress={() => navigation.navigate('Protections')}
          />
        )}
        <FollowerApproval />
        <Row
          icon="how-to-reg"
          title="Follow requests"
          onPress={() => navigation.navigate('FollowerRequests')}
        />
        <Row icon="block" title="Blocked people" onPress={() => navigation.navigate('Blocked')} />
      </Section>
      <Section title="Appearance">
        <AppearanceChoice />
      </Section>
      <InfoLinks title="Help and rules" />
      <Section flush title="Your data">
        <OwnDataRows />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
