import type { ReactElement } from 'react';

/** After the first screen has been drawn, and before most people have found what to tap. */
const DELAY_MS = 1000;

// After a touch event, react-native-web would ignore the next press of a real mouse.
const EVENTS = ['mouseover', 'mousedown', 'mouseup', 'click', 'mouseout'];

function rehearseOn(element: HTMLElement): () => void {
  const timer = setTimeout(() => {
    for (const type of EVENTS) element.dispatchEvent(new MouseEvent(type, { bubbles: true }));
  }, DELAY_MS);
  return () => clearTimeout(timer);
}

/** A browser compiles React's event code when it first runs. A click on nothing spares the first real tap that wait. */
export function TapRehearsal(): ReactElement {
  return <span hidden ref={rehearseOn} />;
}
