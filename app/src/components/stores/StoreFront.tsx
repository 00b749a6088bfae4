import { useNavigation } from '@react-navigation/native';
import type { StorePage } from '@social-commerce/domain/stores/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecordLine } from '@/components/reviews/RecordLine';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMessageMember } from '@/hooks/useMessageMember';
import { useMe } from '@/hooks/useSession';
import { formatDay } from '@/lib/dates';
import { StoreHeading } from './StoreHeading';

const PREVIEW_LENGTH = 200;
const PREVIEW_LINES = 4;

export function StoreFront({ store }: { store: StorePage }): ReactElement {
  const navigation = useNavigation();
  const isOwn = useMe().id === store.ownerId;
  const [message, opening] = useMessageMember();
  const [expanded, setExpanded] = useState(false);
  const { description, owner } = store;
  const folded =
    !expanded && (description.length > PREVIEW_LENGTH || description.split('\n').length > PREVIEW_LINES);

  return (
    <View className="gap-3 p-4">
      <StoreHeading
        store={store}
        subtitle={`${owner.displayName} · Open since ${formatDay(store.createdAt)}`}
      />
      <RecordLine record={store.record} />
      {description !== '' && <Text numberOfLines={folded ? PREVIEW_LINES : undefined}>{description}</Text>}
      {folded && (
        <Button
          label="Read more"
          variant="ghost"
          size="sm"
          className="self-start px-0"
          onPress={() => setExpanded(true)}
        />
      )}
      {!isOwn && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Message"
            icon="chat-bubble-outline"
            size="sm"
            className="grow"
            loading={opening}
            onPress={() => void message(owner.id)}
          />
          <Button
            label="View profile"
            variant="outline"
            size="sm"
            className="grow"
            onPress={() => navigation.navigate('Profile', { id: owner.id })}
          />
        </View>
      )}
    </View>
  );
}
