import type { ReactElement } from 'react';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetWindow } from './SheetWindow';

/** A modal bottom sheet as tall as its content, which is mounted only while it is open. */
export function Sheet({ open, ...panel }: SheetPanelProps & { open: boolean }): ReactElement {
  return (
    <SheetWindow label={panel.title} onClose={panel.onClose}>
      {open && <SheetPanel {...panel} />}
    </SheetWindow>
  );
}
