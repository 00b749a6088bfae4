import { UNDER_AGE_MESSAGE } from '@social-commerce/domain/age/policy';
import type { ReactElement } from 'react';

import { SignUpForm } from '@/components/auth/SignUpForm';
import { InfoLinks } from '@/components/info/InfoLinks';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAgeRefusal } from '@/hooks/useAgeRefusal';
import type { ScreenProps } from '@/navigation/types';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { refused, remember } = useAgeRefusal();
  return (
    <Screen scroll header={<Header title="Create your account" />}>
      {refused === false && <SignUpForm onUnderAge={remember} />}
      {refused && (
        <Notice
          tone="danger"
          title={UNDER_AGE_MESSAGE}
          message="No account was made, and we kept none of your details. Sign-up is closed on this device for a day."
          action={{ label: 'Back to sign-in', onPress: () => navigation.popTo('SignIn') }}
        />
      )}
      <InfoLinks title="Before you join" />
    </Screen>
  );
}
