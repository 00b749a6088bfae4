import { NavigationContext } from '@react-navigation/native';
import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmContext, type AskedQuestion, type Confirm } from '@/hooks/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [question, setQuestion] = useState<AskedQuestion>();
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm<AskedQuestion>>((next) => {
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
        <NavigationContext value={question.screen}>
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
        </NavigationContext>
      )}
    </ConfirmContext>
  );
}
