import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { FormText, type FormTextProps } from './FormText';

export function FormPassword<Values>(field: FormTextProps<Values>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          color="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
