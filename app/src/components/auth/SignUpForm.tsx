import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { toApiError } from '@/api/errors';
import { FormDate } from '@/components/forms/FormDate';
import { FormEmail } from '@/components/forms/FormEmail';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormPassword } from '@/components/forms/FormPassword';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { beginSession } from '@/redux/signInAndOut';

export function SignUpForm({ onUnderAge }: { onUnderAge: () => Promise<void> }): ReactElement {
  const form = useSchemaForm({
    schema: accountEndpoints.signUp.body,
    initialValues: { displayName: '', handle: '', email: '', password: '', birthDate: '' },
    async onSubmit(body): Promise<void> {
      try {
        await beginSession(await call(accountEndpoints.signUp, { body }));
      } catch (thrown) {
        if (toApiError(thrown).code !== 'under_age') throw thrown;
        await onUnderAge();
      }
    },
  });

  return (
    <>
      <FormText form={form} name="displayName" label="Name" autoComplete="name" autoCapitalize="words" />
      <FormText
        form={form}
        name="handle"
        label="Handle"
        prefix="@"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormEmail form={form} name="email" label="E-mail" />
      <FormPassword
        form={form}
        name="password"
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
      />
      <FormDate
        form={form}
        name="birthDate"
        label="Date of birth"
        hint="Other members never see it. Check it: you can't change it later."
      />
      <FormNotice form={form} />
      <Text variant="small" tone="secondary">
        By creating an account you agree to the terms, linked below.
      </Text>
      <Button label="Create account" onPress={form.submit} loading={form.submitting} />
    </>
  );
}
