import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useKeptFileUri } from '@/hooks/useKeptFileUri';

import { useUploadState, type Photo } from './photos';

/** A small picture of a photo, uploaded or not, with how its upload is going. */
export function PhotoPreview({ photo, className }: { photo: Photo; className?: string }): ReactElement {
  const localUri = useKeptFileUri(typeof photo === 'string' ? undefined : photo);
  const upload = useUploadState(photo);
  const percent = upload?.stage === 'sending' ? Math.round(upload.fraction * 100) : undefined;
  return (
    <Picture uri={typeof photo === 'string' ? thumbnailUrl(photo) : localUri} className={className}>
      {percent !== undefined && (
        <View
          role="progressbar"
          aria-label="Uploading"
          aria-valuenow={percent}
          className="absolute inset-0 items-center justify-center bg-black/60"
        >
          <Text variant="small" tone="white" tabular>{`${percent}%`}</Text>
        </View>
      )}
      {upload?.stage === 'failed' && (
        <View className="absolute inset-0 items-center justify-center bg-black/60">
          <Icon name="cloud-off" color="white" />
        </View>
      )}
    </Picture>
  );
}
