import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormPassword } from '@/components/forms/FormPassword';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

export function ChangePasswordScreen(): ReactElement {
  const goBack = useGoBack();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: accountEndpoints.changePassword.body,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body): Promise<void> {
      // Past the cache, which would keep the passwords in the store.
      await call(accountEndpoints.changePassword, { body });
      showToast('Password changed');
      goBack();
    },
  });

  return (
    <Screen scroll header={<Header title="Change password" />}>
      <Text tone="secondary">You stay signed in here, and are signed out everywhere else.</Text>
      <FormPassword
        form={form}
        name="currentPassword"
        label="Current password"
        hint='Forgot it? Sign out and choose "Forgot your password?".'
        autoComplete="current-password"
      />
      <FormPassword
        form={form}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormNotice form={form} />
      <Button label="Save password" onPress={form.submit} loading={form.submitting} />
    </Screen>
  );
}
