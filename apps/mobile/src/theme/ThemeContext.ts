import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Colors, type Theme } from './palettes';

export const ThemeContext = createContext<Theme>(THEMES.day);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    day: StyleSheet.create(defineStyles(THEMES.day.colors)),
    night: StyleSheet.create(defineStyles(THEMES.night.colors)),
    redNight: StyleSheet.create(defineStyles(THEMES.redNight.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
