// A finger's tap fires all of these before its click. React and react-native-web trace each one through the whole tree,
// though a button wants only the click. A mouse is left alone, since its drag may have begun somewhere else.
const BEFORE_A_CLICK = [
  ...['pointerover', 'pointerdown', 'pointermove', 'pointerup', 'pointercancel', 'pointerout'],
  ...['gotpointercapture', 'lostpointercapture'],
  ...['touchstart', 'touchmove', 'touchend', 'touchcancel'],
  ...['mouseout', 'mouseover', 'mousemove', 'mousedown', 'mouseup'],
];

let byFinger = false;

function keepFromScript(event: Event): void {
  if (event instanceof PointerEvent) byFinger = event.pointerType === 'touch';
  if (byFinger && event.target instanceof Element && event.target.closest('.tappable'))
    event.stopPropagation();
}

for (const type of BEFORE_A_CLICK) addEventListener(type, keepFromScript, { capture: true, passive: true });
