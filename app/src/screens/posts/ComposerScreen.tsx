import { MAX_POST_CHARACTERS, MAX_POST_IMAGES } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';

import { AudienceFields } from '@/components/composer/AudienceFields';
import { usePostForm } from '@/components/composer/usePostForm';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormText } from '@/components/forms/FormText';
import { PhotosField } from '@/components/media/PhotosField';
import { Notice } from '@/components/ui/Notice';
import { useOfflineCause, useOnline } from '@/hooks/useOnline';
import type { ScreenProps } from '@/navigation/types';

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  const form = usePostForm(route.params ?? {});
  const online = useOnline();
  const cause = useOfflineCause();
  return (
    <FormScreen title="New post" submitLabel="Post" form={form}>
      {!online && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={`${cause} Your post will be kept as a draft, with its photos, and sent when you reconnect.`}
        />
      )}
      <FormText
        form={form}
        name="text"
        label="Your post"
        placeholder="Share an idea, a question or some news"
        multiline
        numberOfLines={6}
        autoFocus
        maxCharacters={MAX_POST_CHARACTERS}
      />
      <PhotosField
        label="Photos"
        max={MAX_POST_IMAGES}
        value={form.values.photos}
        onChange={(photos) => form.set('photos', photos)}
      />
      <AudienceFields form={form} />
    </FormScreen>
  );
}
