import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { Tappable } from '@/platform/Tappable';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoPreview } from './PhotoPreview';
import { discardPhotos, photoKey, type Photo } from './photos';
import { UploadFailure } from './UploadFailure';

interface Props {
  label: string;
  max: number;
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  /** The leading photos that can no longer be moved or removed. */
  fixed?: readonly Photo[];
  hint?: string;
  error?: string;
}

export function PhotosField({ label, max, value, onChange, fixed = [], hint, error }: Props): ReactElement {
  const { pick, picking, problem } = usePhotoPicker((files) => onChange([...value, ...files]));
  const [menu, setMenu] = useState({ open: false, index: 0 });
  const room = max - value.length;

  function move(from: number, to: number): void {
    const photos = [...value];
    photos.splice(to, 0, ...photos.splice(from, 1));
    onChange(photos);
  }

  function remove(index: number): void {
    onChange(value.filter((_, at) => at !== index));
    discardPhotos(value.slice(index, index + 1));
  }

  const { index: chosen } = menu;
  return (
    <FieldFrame
      label={label}
      hint={picking ? 'Adding photos…' : hint}
      error={error ?? problem}
      counter={{ used: value.length, limit: max }}
    >
      <View className="flex-row flex-wrap gap-2">
        {value.map((photo, index) =>
          index < fixed.length ? (
            <PhotoPreview key={photoKey(photo)} photo={photo} className="h-24 w-24 rounded-xl" />
          ) : (
            <View key={photoKey(photo)}>
              <Tappable
                role="button"
                aria-label={`Photo ${index + 1} options`}
                onPress={() => setMenu({ open: true, index })}
                className="active:opacity-60"
              >
                <PhotoPreview photo={photo} className="h-24 w-24 rounded-xl" />
              </Tappable>
              <View className="absolute right-0 top-0">
                <View className="absolute inset-2 rounded-full bg-black/60" />
                <IconButton
                  icon="close"
                  color="white"
                  label={`Remove photo ${index + 1}`}
                  onPress={() => remove(index)}
                />
              </View>
            </View>
          ),
        )}
        {room > 0 && (
          <>
            <AddPhotoTile
              icon="photo-library"
              label="Add photos"
              disabled={picking}
              onPress={() => pick('library', room)}
            />
            <AddPhotoTile
              icon="photo-camera"
              label="Take photo"
              disabled={picking}
              onPress={() => pick('camera', 1)}
            />
          </>
        )}
      </View>
      <UploadFailure photos={value} />
      <ActionSheet
        open={menu.open}
        onClose={() => setMenu({ ...menu, open: false })}
        title={`Photo ${chosen + 1}`}
        actions={[
          chosen > 1 &&
            fixed.length === 0 && { label: 'Show first', icon: 'first-page', onPress: () => move(chosen, 0) },
          chosen > fixed.length && {
            label: 'Move earlier',
            icon: 'arrow-back',
            onPress: () => move(chosen, chosen - 1),
          },
          chosen < value.length - 1 && {
            label: 'Move later',
            icon: 'arrow-forward',
            onPress: () => move(chosen, chosen + 1),
          },
          { label: 'Remove', icon: 'delete-outline', destructive: true, onPress: () => remove(chosen) },
        ]}
      />
    </FieldFrame>
  );
}
