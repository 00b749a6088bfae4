import { useDeferredValue, useLayoutEffect, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { classes } from '@/lib/classes';

import type { OverlayProps } from './Overlay';

/** Stands in for the Modal until that is built. */
function dimThePage(onEscape: () => void): () => void {
  // A portal would leave React listening on the body, at a cost to every later tap.
  const shade = document.body.appendChild(document.createElement('div'));
  shade.className = 'fixed inset-0 z-[9999] bg-black/60';
  function hearKey(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    onEscape();
  }
  addEventListener('keyup', hearKey, true);
  return () => {
    removeEventListener('keyup', hearKey, true);
    shade.remove();
  };
}

/**
 * A Modal brings Escape and a focus trap. Building one or taking it apart would hold up the answer to a tap, so the
 * first frame only dims the page, or hides what was built.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement | null {
  const built = useDeferredValue(children, false);
  const opening = Boolean(children) && !built;
  useLayoutEffect(() => (opening ? dimThePage(onClose) : undefined), [opening, onClose]);

  if (!built) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <div className={classes('flex min-h-0 flex-1 flex-col', !children && 'covered-screen')}>
        {children || built}
      </div>
    </Modal>
  );
}
