import { PixelRatio } from 'react-native';

/** How many times larger than usual the member has set text. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
