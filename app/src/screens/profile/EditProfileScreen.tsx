import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { MAX_BIO_LENGTH } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement } from 'react';

import { useEditMeMutation } from '@/api/me';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormText } from '@/components/forms/FormText';
import { ImageField } from '@/components/media/ImageField';
import { discardPhotos, uploadPhoto, type Photo } from '@/components/media/photos';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { useThinkAgain } from '@/hooks/useThinkAgain';

export function EditProfileScreen(): ReactElement {
  const { displayName, handle, bio, avatarUrl } = useMe();
  const goBack = useGoBack();
  const [editMe] = useEditMeMutation();
  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: accountEndpoints.editMe.body,
    initialValues: { displayName, handle, bio, avatar: avatarUrl as Photo | null },
    async onSubmit(body, { values: { avatar } }): Promise<void> {
      if (!(await thinkAgain(body.displayName, body.bio))) return;
      await editMe({ body: { ...body, avatarUrl: avatar && (await uploadPhoto(avatar)) } }).unwrap();
      discardPhotos([avatar]);
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <FormScreen title="Edit profile" submitLabel="Save" form={form}>
      <ImageField
        label="Picture"
        shape="circle"
        value={form.values.avatar}
        onChange={(avatar) => form.set('avatar', avatar)}
      />
      <FormText form={form} name="displayName" label="Name" autoCapitalize="words" autoComplete="name" />
      <FormText
        form={form}
        name="handle"
        label="Handle"
        prefix="@"
        hint="People can find you by it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText form={form} name="bio" label="Bio" maxCharacters={MAX_BIO_LENGTH} multiline />
      <Text variant="small" tone="secondary">
        Every member can see these, so leave out your address, school and phone number.
      </Text>
    </FormScreen>
  );
}
