import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { AnswerOf } from '@social-commerce/domain/api/endpoint';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { FormEmail } from '@/components/forms/FormEmail';
import { FormNotice } from '@/components/forms/FormNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export type CodeRequest = AnswerOf<typeof accountEndpoints.requestResetCode> & { email: string };

interface Props {
  email: string;
  onRequested: (request: CodeRequest) => void;
}

export function CodeRequestForm({ email, onRequested }: Props): ReactElement {
  const form = useSchemaForm({
    schema: accountEndpoints.requestResetCode.body,
    initialValues: { email },
    onSubmit: async (body) =>
      onRequested({ ...body, ...(await call(accountEndpoints.requestResetCode, { body })) }),
  });
  return (
    <>
      <Text tone="secondary">
        Enter the address you signed up with. A code then lets you choose a new password.
      </Text>
      <FormEmail form={form} name="email" label="E-mail" returnKeyType="go" onSubmitEditing={form.submit} />
      <FormNotice form={form} />
      <Button label="Get a code" onPress={form.submit} loading={form.submitting} />
    </>
  );
}
