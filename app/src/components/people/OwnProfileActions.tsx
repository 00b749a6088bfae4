import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWaitingFollowersInfiniteQuery } from '@/api/people';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function OwnProfileActions(): ReactElement {
  const navigation = useNavigation();
  const [asker, ...others] = useWaitingFollowersInfiniteQuery({}).currentData?.pages[0]?.items ?? [];
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit profile"
          variant="outline"
          size="sm"
          className="grow"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          label="My store"
          icon="storefront"
          variant="outline"
          size="sm"
          className="grow"
          onPress={() => navigation.navigate('MyStore')}
        />
      </View>
      {asker && (
        <Notice
          icon="person-add-alt"
          message={`${asker.displayName} ${others.length > 0 ? 'and others ask' : 'asks'} to follow you.`}
          action={{ label: 'See requests', onPress: () => navigation.navigate('FollowerRequests') }}
        />
      )}
    </View>
  );
}
