import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

export function registerFonts(): void {
  for (const [weight, address] of Object.entries({ 500: medium, 600: semibold, 700: bold })) {
    document.fonts.add(new FontFace('Inter', `url("${address}")`, { weight, display: 'swap' }));
  }
}
