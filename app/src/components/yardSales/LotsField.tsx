import { MAX_LOTS } from '@social-commerce/domain/yard-sales/new-yard-sale';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { newClientId } from '@/api/clientId';
import { AddPhotoTile } from '@/components/media/AddPhotoTile';
import type { Photo } from '@/components/media/photos';
import { UploadFailure } from '@/components/media/UploadFailure';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { DraftLot } from '@/redux/yardSaleDraftSlice';

import { LotFields } from './LotFields';
import type { YardSaleFormState } from './useYardSaleForm';

export function LotsField({ form, currency }: { form: YardSaleFormState; currency: string }): ReactElement {
  const { lots } = form.values;
  const room = MAX_LOTS - lots.length;

  function add(photos: (Photo | null)[]): void {
    const added = photos.map((photo) => ({ key: newClientId(), photo, title: '', startBid: '' }));
    form.set('lots', [...lots, ...added]);
  }

  const latest = useRef(form);
  useLayoutEffect(() => {
    latest.current = form;
  });
  const edit = useCallback((key: string, changes: Partial<DraftLot> | null): void => {
    const { values, set } = latest.current;
    set(
      'lots',
      values.lots.flatMap((lot) => (lot.key === key ? (changes ? { ...lot, ...changes } : []) : lot)),
    );
  }, []);

  const { pick, picking, problem } = usePhotoPicker(add);
  const full = picking || room <= 0;
  return (
    <>
      {lots.map((lot, index) => (
        <LotFields
          key={lot.key}
          lot={lot}
          number={index + 1}
          currency={currency}
          titleError={form.errorOf(`lots.${index}.title`)}
          startBidError={form.errorOf(`lots.${index}.startBid`)}
          photoError={form.errorOf(`lots.${index}.photoUrl`)}
          onEdit={edit}
        />
      ))}
      <UploadFailure photos={lots.flatMap((lot) => lot.photo ?? [])} />
      <FieldFrame
        label={lots.length === 0 ? 'Add lots' : 'Add more lots'}
        hint={
          picking
            ? 'Getting your photos ready…'
            : `Each photo becomes a lot. ${lots.length} of ${MAX_LOTS} added.`
        }
        error={problem ?? (lots.length === 0 ? form.errorOf('lots') : undefined)}
      >
        <View className="flex-row flex-wrap gap-2">
          <AddPhotoTile
            icon="photo-library"
            label="Add photos"
            disabled={full}
            onPress={() => pick('library', room)}
          />
          <AddPhotoTile
            icon="photo-camera"
            label="Take photo"
            disabled={full}
            onPress={() => pick('camera', 1)}
          />
          <AddPhotoTile icon="add" label="No photo" disabled={full} onPress={() => add([null])} />
        </View>
      </FieldFrame>
    </>
  );
}
