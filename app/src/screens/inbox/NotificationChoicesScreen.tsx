import { optionalKindSchema } from '@social-commerce/domain/notifications/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNotificationChoicesQuery } from '@/api/notifications';
import { Loaded } from '@/components/lists/Loaded';
import { DevicePermission } from '@/components/notifications/DevicePermission';
import { KindSwitch } from '@/components/notifications/KindSwitch';
import { KIND_LOOKS, KIND_SECTIONS } from '@/components/notifications/notificationKinds';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';

export function NotificationChoicesScreen(): ReactElement {
  const { abilities } = useMe();
  return (
    <Screen header={<Header title="Notification settings" />} scroll className="gap-0 p-0">
      <Loaded query={useNotificationChoicesQuery()}>
        {({ mutedKinds }) => (
          <View className="gap-4 p-4">
            <DevicePermission />
            {!abilities.getNightNotifications && (
              <Notice
                icon="bedtime"
                title="Quiet at night"
                message="From 10 PM to 7 AM your device stays silent. Everything waits for you in the app."
              />
            )}
            {KIND_SECTIONS.map((section) => (
              <Section key={section} title={section}>
                {optionalKindSchema.options
                  .filter((kind) => KIND_LOOKS[kind].section === section)
                  .map((kind) => (
                    <KindSwitch key={kind} kind={kind} wanted={!mutedKinds.includes(kind)} />
                  ))}
              </Section>
            ))}
            <Text variant="small" tone="secondary">
              Messages still reach your inbox, and news about your account always comes through.
            </Text>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
