import { AppState } from 'react-native';

/** Returns a function that stops listening. */
export function onWindowFocus(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
