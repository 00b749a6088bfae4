import type { ReactElement } from 'react';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Toggle, type ToggleProps } from './Toggle';

export function Checkbox(props: ToggleProps): ReactElement {
  const { label, description, value, disabled } = props;
  return (
    <Toggle role="checkbox" {...props}>
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        color={disabled ? 'outline' : value ? 'accent' : 'secondary'}
      />
      <Caption label={label} description={description} />
    </Toggle>
  );
}
