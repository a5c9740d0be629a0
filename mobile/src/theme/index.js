import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {useSettings} from '../store/settings';
import {DARK, LIGHT} from './palettes';

export * from './metrics';

const PaletteContext = createContext(LIGHT);

export function Themed({children}) {
  const system = useColorScheme();
  const appearance = useSettings(settings => settings.appearance);
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  return <PaletteContext value={isDark ? DARK : LIGHT}>{children}</PaletteContext>;
}

export const useColors = () => useContext(PaletteContext);

/** `const useStyles = themedStyles(colors => ({...}))`; both sheets are built once, up front. */
export function themedStyles(stylesFor) {
  const light = StyleSheet.create(stylesFor(LIGHT));
  const dark = StyleSheet.create(stylesFor(DARK));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

/** A text style for each colour of the palette. */
export const useTones = themedStyles(({scheme, avatars, shades, ...tones}) =>
  Object.fromEntries(Object.entries(tones).map(([tone, color]) => [tone, {color}])),
);
