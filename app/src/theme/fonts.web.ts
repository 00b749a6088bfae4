import allIcons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

import usedIcons from '../../generated/used-icons.woff2';

function register(family: string, address: string, descriptors: FontFaceDescriptors): FontFace {
  const face = new FontFace(family, `url("${address}")`, descriptors);
  document.fonts.add(face);
  return face;
}

export function registerFonts(): void {
  for (const [weight, address] of Object.entries({ 500: medium, 600: semibold, 700: bold })) {
    register('Inter', address, { weight, display: 'swap' });
  }
  const registerAllIcons = (): FontFace => register('AllIcons', allIcons, { display: 'block' });
  // Any sooner, a browser could fetch the whole font to stand in for the small one.
  register('UsedIcons', usedIcons, { display: 'block' }).load().then(registerAllIcons, registerAllIcons);
}
