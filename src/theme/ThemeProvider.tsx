import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colorSchemes, type Colors } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

const ColorsContext = createContext<Colors>(colorSchemes.light);

export type ThemeProviderProps = {
  appearance: Appearance;
  children: ReactNode;
};

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorsContext
      value={colorSchemes[appearance === 'system' ? system : appearance]}
    >
      {children}
    </ColorsContext>
  );
}

export const useColors = (): Colors => useContext(ColorsContext);

/** Makes a hook that gives a component's styles, built once per colour scheme. */
export function themedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (colors: Colors) => Styles): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!built.has(colors)) built.set(colors, StyleSheet.create(build(colors)));
    return built.get(colors) as Styles;
  };
}
