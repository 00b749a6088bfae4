import { useNavigation } from '@react-navigation/native';
import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { ReactElement } from 'react';

import { call } from '@/api/client';
import { Welcome } from '@/components/auth/Welcome';
import { FormEmail } from '@/components/forms/FormEmail';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormPassword } from '@/components/forms/FormPassword';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { beginSession } from '@/redux/signInAndOut';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: accountEndpoints.signIn.body,
    initialValues: { email: '', password: '' },
    onSubmit: async (body) => beginSession(await call(accountEndpoints.signIn, { body })),
  });

  return (
    <Screen scroll className="justify-center">
      <Welcome />
      <FormEmail form={form} name="email" label="E-mail" />
      <FormPassword
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormNotice form={form} />
      <Button label="Sign in" onPress={form.submit} loading={form.submitting} />
      <Button label="Create an account" variant="outline" onPress={() => navigation.navigate('SignUp')} />
      <Button
        label="Forgot your password?"
        variant="ghost"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </Screen>
  );
}
