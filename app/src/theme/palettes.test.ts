import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TINTED = ['accent', 'danger', 'success', 'warning'];
const PAIRS = [
  ...['primary', 'secondary', ...TINTED].flatMap((ink) =>
    ['page', 'card', 'field'].map((ground) => [ink, ground]),
  ),
  ...TINTED.flatMap((tone) => [tone, 'primary', 'secondary'].map((ink) => [ink, `${tone}-soft`])),
  ...['primary', 'secondary', 'accent'].map((ink) => [ink, 'chip']),
  ['white', 'button'],
  ['white', 'danger-button'],
];

test.each(['light', 'dark'])('text reaches 4.5:1 on its grounds in the %s scheme', (scheme) => {
  const colors = { ...palettes[scheme], white: '#FFFFFF' };
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
