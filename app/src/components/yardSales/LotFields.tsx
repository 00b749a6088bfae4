import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AddPhotoTile } from '@/components/media/AddPhotoTile';
import { PhotoPreview } from '@/components/media/PhotoPreview';
import { discardPhotos } from '@/components/media/photos';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useConfirm } from '@/hooks/useConfirm';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { Tappable } from '@/platform/Tappable';
import type { DraftLot } from '@/redux/yardSaleDraftSlice';

interface Props {
  lot: DraftLot;
  number: number;
  currency: string;
  titleError: string | undefined;
  startBidError: string | undefined;
  photoError: string | undefined;
  /** Takes null to remove the lot. */
  onEdit: (key: string, changes: Partial<DraftLot> | null) => void;
}

/** Memoised, or each key press would draw all thirty lots again. */
export const LotFields = memo(function LotFields({
  lot,
  number,
  currency,
  titleError,
  startBidError,
  photoError,
  onEdit,
}: Props): ReactElement {
  const confirm = useConfirm();
  const onChange = (changes: Partial<DraftLot>): void => onEdit(lot.key, changes);
  const { pick, picking, problem } = usePhotoPicker(([photo = null]) => {
    onChange({ photo });
    discardPhotos([lot.photo]);
  });
  const photoProblem = problem ?? photoError;

  async function remove(): Promise<void> {
    const question = {
      title: 'Remove this lot?',
      message: lot.title,
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (lot.title.trim() !== '' && !(await confirm(question))) return;
    onEdit(lot.key, null);
    discardPhotos([lot.photo]);
  }

  return (
    <View
      role="group"
      aria-label={`Lot ${number}`}
      className="rounded-xl border border-divider bg-card px-3 pb-3"
    >
      <View className="-mr-2 flex-row items-center justify-between">
        <Text variant="strong">Lot {number}</Text>
        <IconButton
          icon="delete-outline"
          color="secondary"
          label={`Remove lot ${number}`}
          onPress={() => void remove()}
        />
      </View>
      <View className="flex-row items-start gap-3">
        {lot.photo ? (
          <Tappable
            role="button"
            aria-label="Change photo"
            disabled={picking}
            onPress={() => pick('library', 1)}
            className="active:opacity-70"
          >
            <PhotoPreview photo={lot.photo} className="h-24 w-24 rounded-xl" />
          </Tappable>
        ) : (
          <AddPhotoTile
            icon="add-photo-alternate"
            label="Add photo"
            disabled={picking}
            onPress={() => pick('library', 1)}
          />
        )}
        <View className="flex-1 gap-2">
          <TextField
            label="Title"
            value={lot.title}
            onChangeText={(title) => onChange({ title })}
            error={titleError}
          />
          <TextField
            label="Starting bid"
            inputMode="decimal"
            autoComplete="off"
            placeholder="0.00"
            prefix={currency}
            value={lot.startBid}
            onChangeText={(startBid) => onChange({ startBid })}
            error={startBidError && readTypedAmount(lot.startBid, currency).problem}
          />
        </View>
      </View>
      {photoProblem ? (
        <Text role="alert" variant="small" tone="danger" className="pt-2">
          {photoProblem}
        </Text>
      ) : null}
    </View>
  );
});
