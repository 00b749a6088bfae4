import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoPreview } from '@/components/media/PhotoPreview';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ChatDraft } from '@/redux/chatSlice';

interface Props {
  draft: ChatDraft;
  onChange: (change: ChatDraft) => void;
}

export function DraftAttachments({ draft: { photo, shared }, onChange }: Props): ReactElement {
  return (
    <>
      {shared && (
        <View className="flex-row items-center gap-2 rounded-xl bg-chip pl-3">
          <Icon name="attach-file" size={20} color="secondary" />
          <Text variant="small" className="flex-1">{`The ${shared.type} goes with your message`}</Text>
          <IconButton
            icon="close"
            label={`Remove the ${shared.type}`}
            onPress={() => onChange({ shared: undefined })}
          />
        </View>
      )}
      {photo && (
        <View className="flex-row items-start">
          <PhotoPreview photo={photo} className="h-20 w-20 rounded-xl" />
          <IconButton icon="close" label="Remove the photo" onPress={() => onChange({ photo: undefined })} />
        </View>
      )}
    </>
  );
}
