/* global __dirname */
const { readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const subsetFont = require("subset-font");

const sources = require("./sources");

const vendor = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const wholeFont = require.resolve(`${vendor}/Fonts/Ionicons.ttf`);
const wholeMap = require.resolve(`${vendor}/glyphmaps/Ionicons.json`);

/** Any quoted word may be an icon's name, and so may its outline in a file that adds "-outline". */
function possibleNames(text) {
  const words = Array.from(text.matchAll(/"([a-z\d-]+)"/g), ([, word]) => word);
  return text.includes("}-outline`") ? words.flatMap((word) => [word, `${word}-outline`]) : words;
}

/** Cuts the icon font and its names down to those in use. Gives each whole file's stand-in. */
module.exports = async function subsetIcons(extension) {
  const named = new Set(sources.flatMap(possibleNames));
  const glyphs = Object.entries(require(wholeMap)).filter(([name]) => named.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));

  // Not in .expo/, because an asset's path becomes its address.
  const font = join(__dirname, `../assets/icons.${extension}`);
  const map = join(__dirname, "../.expo/icons.json");
  const options = { targetFormat: extension === "ttf" ? "sfnt" : extension };
  await writeFile(font, await subsetFont(await readFile(wholeFont), characters, options));
  await writeFile(map, JSON.stringify(Object.fromEntries(glyphs)));
  return { [wholeFont]: font, [wholeMap]: map };
};
