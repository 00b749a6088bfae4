import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

import { PhotoPreview } from './PhotoPreview';
import { discardPhotos, type Photo } from './photos';
import { UploadFailure } from './UploadFailure';

const SHAPES = {
  circle: 'h-20 w-20 rounded-full',
  square: 'h-20 w-20 rounded-xl',
  wide: 'h-32 w-full rounded-xl',
};

interface Props {
  label: string;
  shape: keyof typeof SHAPES;
  value: Photo | null;
  onChange: (photo: Photo | null) => void;
  hint?: string;
  error?: string;
}

/** One image, such as a logo, an avatar or a cover. */
export function ImageField({ label, shape, value, onChange, hint, error }: Props): ReactElement {
  function replace(photo: Photo | null): void {
    onChange(photo);
    discardPhotos([value]);
  }

  const { pick, picking, problem } = usePhotoPicker(([file]) => replace(file ?? null));
  const subject = label.toLowerCase();
  return (
    <FieldFrame label={label} hint={hint} error={error ?? problem}>
      <View className="flex-row flex-wrap items-center gap-2">
        {value ? (
          <PhotoPreview photo={value} className={SHAPES[shape]} />
        ) : (
          <Picture uri={null} className={SHAPES[shape]} />
        )}
        <Button
          label="Choose"
          accessibilityLabel={`Choose ${subject}`}
          variant="secondary"
          size="sm"
          loading={picking}
          onPress={() => pick('library', 1)}
        />
        <IconButton
          icon="photo-camera"
          variant="filled"
          label={`Take a photo for ${subject}`}
          disabled={picking}
          onPress={() => pick('camera', 1)}
        />
        {value ? (
          <IconButton
            icon="delete-outline"
            variant="filled"
            label={`Remove ${subject}`}
            onPress={() => replace(null)}
          />
        ) : null}
      </View>
      <UploadFailure photos={value ? [value] : []} />
    </FieldFrame>
  );
}
