import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationTheme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { colorsFor, type Scheme } from './colors';
import './global.css';
import { paintWindow } from './window';

const ThemeContext = createContext({ scheme: 'light' as Scheme, colors: colorsFor('light') });

/** For what classes cannot colour, such as icons and drawings. */
export const useColors = () => use(ThemeContext).colors;
export const useScheme = () => use(ThemeContext).scheme;

interface Props {
  /** Leave out to follow the system. */
  chosen?: Scheme;
  agencyColor?: string;
  children: ReactNode;
}

export function ThemeProvider({ chosen, agencyColor, children }: Props) {
  const system = useColorScheme();
  const scheme = chosen ?? (system === 'dark' ? 'dark' : 'light');
  const colors = colorsFor(scheme, agencyColor);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => paintWindow(colors, chosen), [colors, chosen]);

  return (
    <ThemeContext value={{ scheme, colors }}>
      <NavigationTheme value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
        <View className="flex-1" style={vars(colors)}>
          {children}
        </View>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      </NavigationTheme>
    </ThemeContext>
  );
}
