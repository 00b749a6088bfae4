import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { groupPrivacySchema, MAX_GROUP_NAME } from '@social-commerce/domain/groups/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCreateGroupMutation } from '@/api/groups';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormText } from '@/components/forms/FormText';
import { PRIVACIES, TOPIC_OPTIONS } from '@/components/groups/groupLabels';
import { ImageField } from '@/components/media/ImageField';
import { discardPhotos, uploadPhoto, type Photo } from '@/components/media/photos';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { OptionCard } from '@/components/ui/OptionCard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import type { ScreenProps } from '@/navigation/types';

export function GroupFormScreen({ navigation }: ScreenProps<'GroupForm'>): ReactElement {
  const [createGroup] = useCreateGroupMutation();
  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: groupEndpoints.create.body,
    initialValues: { name: '', topic: '', description: '', privacy: 'public', cover: null as Photo | null },
    async onSubmit(body, { clientId, values: { cover } }): Promise<void> {
      if (!(await thinkAgain(body.name, body.description))) return;
      const coverUrl = cover && (await uploadPhoto(cover));
      const { id } = await createGroup({ body: { ...body, coverUrl, clientId } }).unwrap();
      discardPhotos([cover]);
      allowLeaving();
      navigation.replace('Group', { id });
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <FormScreen title="New group" submitLabel="Create" form={form}>
      <FormText form={form} name="name" label="Name" maxCharacters={MAX_GROUP_NAME} autoCapitalize="words" />
      <FieldFrame label="Topic" error={form.errorOf('topic')}>
        <ChipGroup
          label="Topic"
          options={TOPIC_OPTIONS}
          value={form.values.topic}
          onChange={(topic) => form.set('topic', topic)}
        />
      </FieldFrame>
      <FormText
        form={form}
        name="description"
        label="Description"
        hint="Optional. Anyone can read it."
        multiline
      />
      <FieldFrame label="Privacy" hint="This can't be changed later.">
        <View role="radiogroup" aria-label="Privacy" className="gap-2">
          {groupPrivacySchema.options.map((privacy) => (
            <OptionCard
              key={privacy}
              {...PRIVACIES[privacy]}
              selected={form.values.privacy === privacy}
              onPress={() => form.set('privacy', privacy)}
            />
          ))}
        </View>
      </FieldFrame>
      <ImageField
        label="Cover"
        shape="wide"
        hint="Optional."
        value={form.values.cover}
        onChange={(cover) => form.set('cover', cover)}
      />
    </FormScreen>
  );
}
