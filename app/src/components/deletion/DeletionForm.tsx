import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { toApiError } from '@/api/errors';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormPassword } from '@/components/forms/FormPassword';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { signOut } from '@/redux/signInAndOut';

export function DeletionForm({ onObstacle }: { onObstacle: () => unknown }): ReactElement {
  const me = useMe();
  const confirm = useConfirm();
  const showToast = useToast();
  const online = useOnline();
  const form = useSchemaForm({
    schema: deletionEndpoints.request.body,
    initialValues: { password: '' },
    async onSubmit(body): Promise<void> {
      const agreed = await confirm({
        title: `Delete @${me.handle}?`,
        message: "This can't be undone.",
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep my account',
        destructive: true,
      });
      if (!agreed) return;
      try {
        // Past the cache, which would keep the password in the store.
        await call(deletionEndpoints.request, { body });
      } catch (thrown) {
        if (toApiError(thrown).code === 'open_business') onObstacle();
        throw thrown;
      }
      await signOut();
      showToast('Your account is deleted');
    },
  });

  return (
    <>
      <FormPassword
        form={form}
        name="password"
        label="Password"
        hint="To make sure that it's you."
        autoComplete="current-password"
      />
      <FormNotice form={form} />
      <Button
        label="Delete my account"
        variant="danger"
        disabled={!online}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}
