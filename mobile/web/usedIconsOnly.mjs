import {readFileSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';

const GLYPH_MAP =
  '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** A Vite plugin that cuts the icon font and its map from 7,000 icons to those named in `folders`. */
export function usedIconsOnly(folders) {
  const source = folders
    .flatMap(folder => readdirSync(folder, {recursive: true}).map(file => join(folder, file)))
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  const words = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const glyphs = Object.entries(createRequire(import.meta.url)(GLYPH_MAP)).filter(([name]) =>
    words.has(name),
  );

  return {
    name: 'used-icons-only',
    enforce: 'pre',
    load: id => (id.endsWith(GLYPH_MAP) ? JSON.stringify(Object.fromEntries(glyphs)) : null),
    async generateBundle(_, bundle) {
      const font = bundle['fonts/MaterialDesignIcons.ttf'];
      font.source = await subsetFont(
        Buffer.from(font.source),
        String.fromCodePoint(...glyphs.map(([, code]) => code)),
      );
    },
  };
}
