import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { MAILED_CODE_MINUTES } from '@social-commerce/domain/accounts/reset-code';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormPassword } from '@/components/forms/FormPassword';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { beginSession } from '@/redux/signInAndOut';

import type { CodeRequest } from './CodeRequestForm';

interface Props {
  request: CodeRequest;
  onStartOver: () => void;
}

export function NewPasswordForm({ request: { email, delivery }, onStartOver }: Props): ReactElement {
  const form = useSchemaForm({
    schema: accountEndpoints.resetPassword.body.omit({ email: true }),
    initialValues: { code: '', newPassword: '' },
    onSubmit: async (body) =>
      beginSession(await call(accountEndpoints.resetPassword, { body: { ...body, email } })),
  });
  return (
    <>
      {delivery === 'email' ? (
        <Notice
          icon="mail-outline"
          title="Check your mail"
          message={`If ${email} has an account, a code is on its way. It works for ${MAILED_CODE_MINUTES} minutes. Look in your spam folder too.`}
        />
      ) : (
        <Notice
          title="Ask for your code"
          message={`This service doesn't send mail. Give your handle to the people who run it, and they can make a code for ${email}.`}
        />
      )}
      <FormText
        form={form}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormPassword
        form={form}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. You'll be signed out everywhere else."
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormNotice form={form} />
      <Button label="Save and sign in" onPress={form.submit} loading={form.submitting} />
      <Button label="Start again" variant="ghost" onPress={onStartOver} />
    </>
  );
}
