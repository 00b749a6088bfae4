import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmContext, type Confirm, type Question } from '@/hooks/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [question, setQuestion] = useState<Question>();
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((next) => {
    settle.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  function answer(confirmed: boolean): void {
    setQuestion(undefined);
    settle.current?.(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet open title={question.title} onClose={() => answer(false)}>
          {question.message ? <Text tone="secondary">{question.message}</Text> : null}
          <View className="gap-2">
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => answer(false)}
            />
          </View>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
