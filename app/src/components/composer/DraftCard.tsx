import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoPreview } from '@/components/media/PhotoPreview';
import { photoKey } from '@/components/media/photos';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch } from '@/redux/hooks';
import type { PostDraft } from '@/redux/postDraftsSlice';

import { discardDraft } from './drafts';

export function DraftCard({ draft }: { draft: PostDraft }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const waiting = useOnline() ? 'Posting…' : "It will be posted when you're back online.";

  async function discard(): Promise<void> {
    if (await confirm({ title: 'Discard this draft?', confirmLabel: 'Discard', destructive: true }))
      discardDraft(dispatch, draft);
  }

  return (
    <Card className="mx-4 mt-3 gap-2 p-4">
      <View className="flex-row items-center justify-between gap-2">
        <View>
          {draft.problem ? (
            <Tag label="Not posted" tone="danger" icon="error-outline" />
          ) : (
            <Tag label="Draft" tone="warning" icon="schedule" />
          )}
        </View>
        <View className="-my-2 -mr-2 flex-row">
          {draft.problem ? (
            <Button
              label="Edit"
              variant="ghost"
              size="sm"
              accessibilityLabel="Edit draft"
              onPress={() => navigation.navigate('Composer', { draftId: draft.clientId })}
            />
          ) : null}
          <Button
            label="Discard"
            variant="ghost"
            size="sm"
            accessibilityLabel="Discard draft"
            onPress={() => void discard()}
          />
        </View>
      </View>
      {draft.text ? <Text numberOfLines={4}>{draft.text}</Text> : null}
      {draft.photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {draft.photos.map((photo) => (
            <PhotoPreview key={photoKey(photo)} photo={photo} className="h-14 w-14 rounded-lg" />
          ))}
        </View>
      )}
      <Text role="status" variant="small" tone={draft.problem ? 'danger' : 'secondary'}>
        {draft.problem ?? waiting}
      </Text>
    </Card>
  );
}
