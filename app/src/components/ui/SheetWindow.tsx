import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { Overlay, type OverlayProps } from '@/platform/Overlay';

/** Lifts a sheet above the app while it stays in its screen's React tree, with that screen's contexts. */
export function SheetWindow({ label, onClose, children }: OverlayProps): ReactElement {
  // A tapped notification or a link opens a screen beneath the sheet.
  const screen = useContext(NavigationContext);
  const open = Boolean(children);
  useEffect(() => (open ? screen?.addListener('blur', onClose) : undefined), [open, screen, onClose]);

  return (
    <Overlay label={label} onClose={onClose}>
      {children}
    </Overlay>
  );
}
