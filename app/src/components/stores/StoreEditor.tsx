import { DEFAULT_CURRENCY } from '@social-commerce/domain/money/amount';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import type { Store } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';

import { useSaveStoreMutation } from '@/api/stores';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { ImageField } from '@/components/media/ImageField';
import { discardPhotos, uploadPhoto, type Photo } from '@/components/media/photos';
import { Button } from '@/components/ui/Button';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';

interface Props {
  /** Null opens a new one. */
  store: Store | null;
  introduction?: string;
  onSaved?: () => void;
}

export function StoreEditor({ store, introduction, onSaved }: Props): ReactElement {
  const [saveStore] = useSaveStoreMutation();
  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: storeEndpoints.save.body.omit({ logoUrl: true }),
    initialValues: {
      name: store?.name ?? '',
      logo: (store?.logoUrl ?? null) as Photo | null,
      description: store?.description ?? '',
      currency: store?.currency ?? DEFAULT_CURRENCY,
    },
    async onSubmit(body, { values }): Promise<void> {
      if (!(await thinkAgain(body.name, body.description))) return;
      const logoUrl = values.logo && (await uploadPhoto(values.logo));
      await saveStore({ body: { ...body, logoUrl } }).unwrap();
      form.reset({ ...values, logo: logoUrl });
      discardPhotos([values.logo]);
      allowLeaving();
      onSaved?.();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <Screen
      scroll
      header={<FormHeader title={store ? 'Edit store' : 'Open your store'} />}
      footer={
        <>
          <FormNotice form={form} />
          <Button
            label={store ? 'Save store' : 'Open store'}
            onPress={form.submit}
            loading={form.submitting}
          />
        </>
      }
    >
      {introduction !== undefined && <Text tone="secondary">{introduction}</Text>}
      <FormText form={form} name="name" label="Store name" autoCapitalize="words" />
      <ImageField
        label="Logo"
        shape="circle"
        value={form.values.logo}
        onChange={(logo) => form.set('logo', logo)}
      />
      <FormText form={form} name="description" label="About your store" hint="Optional." multiline />
      <FormText
        form={form}
        name="currency"
        label="Currency"
        hint="A three-letter code. New listings are priced in it, and existing ones keep theirs."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
