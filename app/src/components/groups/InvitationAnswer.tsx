import type { Group } from '@social-commerce/domain/groups/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJoinGroupMutation, useLeaveGroupMutation } from '@/api/groups';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

export function InvitationAnswer({ group, className }: { group: Group; className?: string }): ReactElement {
  const [accept, accepting] = useAction(useJoinGroupMutation());
  const [decline, declining] = useAction(useLeaveGroupMutation(), { success: 'Invitation declined' });
  const params = { id: group.id };
  return (
    <View className={className}>
      <Text variant="small" className="pb-2">
        {group.membership?.invitedBy?.displayName ?? 'An admin'} invited you.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Accept"
          accessibilityLabel={`Accept invitation to ${group.name}`}
          size="sm"
          className="grow"
          loading={accepting}
          disabled={declining}
          onPress={() => void accept({ params })}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline invitation to ${group.name}`}
          variant="outline"
          size="sm"
          className="grow"
          loading={declining}
          disabled={accepting}
          onPress={() => void decline({ params })}
        />
      </View>
    </View>
  );
}
