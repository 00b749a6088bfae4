import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/useAction';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { appearanceChosen, selectAppearance } from '@/redux/appearanceSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { signOut } from '@/redux/signInAndOut';

const APPEARANCES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function OwnProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const me = useMe();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [leave, leaving] = useTask(signOut);

  return (
    <Screen scroll header={<Header title="Profile" />}>
      <View className="items-center gap-1 py-2">
        <Avatar name={me.displayName} uri={me.avatarUrl} size={88} />
        <Text role="heading" variant="heading" className="pt-2 text-center">
          {me.displayName}
        </Text>
        <Text tone="secondary">@{me.handle}</Text>
      </View>
      <Section flush>
        <Row icon="storefront" title="My store" onPress={() => navigation.navigate('MyStore')} />
        <Row icon="receipt-long" title="Orders" onPress={() => navigation.navigate('Orders')} />
      </Section>
      <Section title="Appearance">
        <ChipGroup
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(choice) => dispatch(appearanceChosen(choice))}
        />
      </Section>
      <Button label="Sign out" variant="outline" onPress={() => void leave()} loading={leaving} />
    </Screen>
  );
}
