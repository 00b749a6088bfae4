const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const codePoints = new Map(Object.entries(require(`${ICONS}/glyphmaps/MaterialIcons.json`)));

/** Every quoted word that is an icon's name. A few are something else, and cost some bytes. */
function glyphsNamedIn(folder) {
  const words = readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(folder, file), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []);
  return String.fromCodePoint(...new Set(words.flatMap((word) => codePoints.get(word) ?? [])));
}

/** Cuts MaterialIcons down to the icons that the source names, for theme/fonts.web.ts. */
async function writeUsedIcons(appFolder) {
  const whole = readFileSync(require.resolve(`${ICONS}/Fonts/MaterialIcons.ttf`));
  const glyphs = glyphsNamedIn(path.join(appFolder, 'src'));
  const used = await subsetFont(whole, glyphs, { targetFormat: 'woff2', noLayoutClosure: true });
  mkdirSync(path.join(appFolder, 'generated'), { recursive: true });
  writeFileSync(path.join(appFolder, 'generated/used-icons.woff2'), used);
}

module.exports = { writeUsedIcons };
