import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { discardPhotos } from '@/components/media/photos';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/redux/hooks';
import { listingDraftDropped, type ListingDraft } from '@/redux/listingDraftsSlice';

export function DraftRow({ draft: { origin, title, typed } }: { draft: ListingDraft }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const name = title.trim() || 'Untitled listing';

  async function discard(): Promise<void> {
    if (
      !(await confirm({
        title: 'Discard this draft?',
        message: name,
        confirmLabel: 'Discard',
        destructive: true,
      }))
    )
      return;
    dispatch(listingDraftDropped(origin));
    discardPhotos(typed.photos ?? []);
  }

  return (
    <Row
      icon="edit-note"
      title={origin.editId ? 'Finish your changes' : 'Finish your draft'}
      subtitle={name}
      onPress={() => navigation.navigate('ListingForm', origin)}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          label={`Discard draft of ${name}`}
          onPress={() => void discard()}
        />
      }
      className="pr-1"
    />
  );
}
