import { MAX_POST_CHARACTERS, MAX_POST_IMAGES } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';

import { AudienceFields } from '@/components/composer/AudienceFields';
import { usePostForm } from '@/components/composer/usePostForm';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { PhotosField } from '@/components/media/PhotosField';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useOfflineCause, useOnline } from '@/hooks/useOnline';
import type { ScreenProps } from '@/navigation/types';

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  const form = usePostForm(route.params ?? {});
  const online = useOnline();
  const cause = useOfflineCause();
  const action = { label: 'Post', onPress: form.submit, loading: form.submitting };
  return (
    <Screen scroll header={<FormHeader title="New post" action={action} />}>
      {!online && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={`${cause} Your post will be kept as a draft, with its photos, and sent when you reconnect.`}
        />
      )}
      <FormNotice form={form} />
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
    </Screen>
  );
}
