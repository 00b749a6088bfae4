import { useNavigation } from '@react-navigation/native';
import type { Group } from '@social-commerce/domain/groups/schemas';
import { isGroupAdmin } from '@social-commerce/domain/groups/standing';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HiddenNotice } from '@/components/reports/HiddenNotice';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';

import { groupFacts, TOPICS } from './groupLabels';
import { InvitationAnswer } from './InvitationAnswer';
import { JoinButton } from './JoinButton';

export function GroupIntro({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const state = group.membership?.state;
  return (
    <View>
      <Picture uri={group.coverUrl} fallbackIcon={TOPICS[group.topic].icon} className="h-32 w-full pb-8" />
      <View className="mx-4 -mt-8 mb-1 gap-3 rounded-xl border border-divider bg-card p-4">
        <View className="gap-1">
          <Text role="heading" aria-level={2} variant="heading">
            {group.name}
          </Text>
          <Text variant="small" tone="secondary">
            {groupFacts(group)}
          </Text>
        </View>
        {group.hidden && <HiddenNotice id={group.id} audience="Only its admins can open it." />}
        {state === 'invited' && <InvitationAnswer group={group} />}
        {(state === undefined || state === 'requested') && <JoinButton group={group} />}
        {isGroupAdmin(group) && (
          <Button
            label="Invite people"
            icon="person-add-alt"
            variant="outline"
            size="sm"
            onPress={() => navigation.navigate('GroupInvite', { id: group.id })}
          />
        )}
      </View>
    </View>
  );
}
