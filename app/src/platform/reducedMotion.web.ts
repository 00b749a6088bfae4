/** Reanimated can tell too, but starting it would hold up the first screen. */
export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
