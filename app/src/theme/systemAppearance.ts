import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '@/redux/appearanceSlice';

/** Makes the parts that the system draws, such as keyboards and pickers, follow the choice. */
export function applyAppearance(choice: Appearance): void {
  SystemAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
