/** `AppState` follows only visibility here, so it misses a click from one window into another. */
export function onWindowFocus(listener: () => void): () => void {
  window.addEventListener('focus', listener);
  return () => window.removeEventListener('focus', listener);
}
