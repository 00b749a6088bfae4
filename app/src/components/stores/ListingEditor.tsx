import { MAX_LISTING_PHOTOS } from '@social-commerce/domain/listings/new-listing';
import { useState, type ReactElement } from 'react';
import { FormNotice } from '@/components/forms/FormNotice';
import { PhotosField } from '@/components/media/PhotosField';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { ListingFields } from './ListingFields';
import { noticeNamingFields } from './noticeNamingFields';
import { useListingForm, type ListingFormOptions } from './useListingForm';

export function ListingEditor({ title, ...options }: ListingFormOptions & { title: string }): ReactElement {
  const { editing, currency } = options;
  const { form, hasDraft, resumed, discardDraft } = useListingForm(options);
  const goBack = useGoBack();
  const [leaving, setLeaving] = useState(false);
  const frozen = editing?.type === 'auction' && editing.highBid !== null;
  // A first bid may arrive while other fields hold changes, and the seller must still be able to undo those.
  const [onlyPhotos] = useState(frozen);

  return (
    <Screen
      scroll
      header={<FormHeader title={title} onCancel={hasDraft ? (): void => setLeaving(true) : goBack} />}
      footer={
        <>
          <FormNotice form={{ ...form, notice: noticeNamingFields(form) }} />
          <Button
            label={editing ? 'Save changes' : 'Publish listing'}
            onPress={form.submit}
            loading={form.submitting}
          />
        </>
      }
    >
      {resumed && hasDraft && (
        <Notice
          icon="history"
          message="This is your draft, as you left it."
          action={{ label: 'Start over', onPress: discardDraft }}
        />
      )}
      {frozen && (
        <Notice
          icon="lock-outline"
          title="Bidding has started"
          message="The terms that people bid on stay as they are. You can add photos here, and a dated note from the listing."
        />
      )}
      <PhotosField
        label="Photos"
        hint={frozen ? undefined : 'The first is the cover. Tap a photo to move it.'}
        max={MAX_LISTING_PHOTOS}
        fixed={frozen ? editing.photoUrls : undefined}
        value={form.values.photos}
        onChange={(photos) => form.set('photos', photos)}
      />
      {!onlyPhotos && <ListingFields form={form} currency={currency} editing={editing} />}
      <ActionSheet
        open={leaving}
        onClose={() => setLeaving(false)}
        title="Finish this later?"
        actions={[
          {
            label: 'Keep draft',
            description: 'It waits in My store.',
            icon: 'bookmark-border',
            onPress: goBack,
          },
          {
            label: 'Discard',
            icon: 'delete-outline',
            destructive: true,
            onPress(): void {
              discardDraft();
              goBack();
            },
          },
        ]}
      />
    </Screen>
  );
}
