import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

interface Props {
  /** Whose request it is, for screen readers. */
  name: string;
  onApprove: () => void;
  onDecline: () => void;
  approving: boolean;
  declining: boolean;
}

export function RequestAnswer({ name, onApprove, onDecline, approving, declining }: Props): ReactElement {
  return (
    <>
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${name}`}
        size="sm"
        loading={approving}
        disabled={declining}
        onPress={onApprove}
      />
      <IconButton
        icon="close"
        variant="filled"
        label={`Decline ${name}`}
        disabled={approving || declining}
        onPress={onDecline}
      />
    </>
  );
}
