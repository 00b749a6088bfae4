import { useState, type ReactElement } from 'react';

import { CodeRequestForm, type CodeRequest } from '@/components/auth/CodeRequestForm';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function ResetPasswordScreen(): ReactElement {
  const [request, setRequest] = useState<CodeRequest>();
  const [asking, setAsking] = useState(true);

  function enterCode(made: CodeRequest): void {
    setRequest(made);
    setAsking(false);
  }

  return (
    <Screen scroll header={<Header title="Reset your password" />}>
      {asking || !request ? (
        <CodeRequestForm email={request?.email ?? ''} onRequested={enterCode} />
      ) : (
        <NewPasswordForm request={request} onStartOver={() => setAsking(true)} />
      )}
    </Screen>
  );
}
