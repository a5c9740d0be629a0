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

/** `const useStyles = themedStyles(colors => ({...}))`; each scheme's sheet is built once. */
export function themedStyles(stylesFor) {
  const sheets = {};
  return function useStyles() {
    const colors = useColors();
    return (sheets[colors.scheme] ??= StyleSheet.create(stylesFor(colors)));
  };
}
