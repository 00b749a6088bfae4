import { StackActions, useNavigation } from '@react-navigation/native';
import type { Profile } from '@social-commerce/domain/people/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMessageMember } from '@/hooks/useMessageMember';

import { FollowButton } from './FollowButton';
import { FollowerAnswer } from './FollowerAnswer';

/** What a member can do on someone else's profile. */
export function VisitorActions({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const [message, opening] = useMessageMember();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <FollowButton person={profile} className="grow" />
        <Button
          label="Message"
          variant="outline"
          size="sm"
          className="grow"
          loading={opening}
          onPress={() => void message(profile.id)}
        />
        {profile.storeId !== null && (
          <Button
            label="Store"
            icon="storefront"
            variant="outline"
            size="sm"
            className="grow"
            onPress={() => navigation.dispatch(StackActions.push('Store', { id: profile.storeId }))}
          />
        )}
      </View>
      {profile.followsViewer === 'requested' && (
        <View className="flex-row items-center gap-2 rounded-xl border border-divider bg-card p-3">
          <Text variant="small" className="flex-1">
            Asks to follow you
          </Text>
          <FollowerAnswer person={profile} />
        </View>
      )}
    </View>
  );
}
