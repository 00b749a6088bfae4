import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
}

interface Props {
  open: boolean;
  onClose: () => void;
  title?: string;
  /** False entries are left out, so an action can be written as `isOwner && { ... }`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function ActionSheet({ open, onClose, title = 'Options', actions }: Props): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title={title} className="gap-0 px-0">
      {actions.map((action) =>
        action ? (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ) : null,
      )}
    </Sheet>
  );
}
