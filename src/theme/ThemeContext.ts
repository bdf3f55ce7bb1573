import { createContext, useContext } from 'react';
import { COLORS, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(COLORS.light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

const stylesByFactory = new WeakMap<object, Map<Colors, unknown>>();

/** Returns `createStyles(colors)` for the current theme, computed once per factory and theme. */
export function useStyles<Styles>(
  createStyles: (colors: Colors) => Styles,
): Styles {
  const colors = useColors();
  const stylesByTheme =
    stylesByFactory.get(createStyles) ?? new Map<Colors, unknown>();
  if (!stylesByTheme.has(colors)) {
    stylesByFactory.set(
      createStyles,
      stylesByTheme.set(colors, createStyles(colors)),
    );
  }
  return stylesByTheme.get(colors) as Styles;
}
