import type { Appearance } from '@/redux/appearanceSlice';

/** Makes the parts that the browser draws, such as scrollbars and date inputs, follow the choice. */
export function applyAppearance(choice: Appearance): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
