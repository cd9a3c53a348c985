import {createContext, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {THEMES} from '@constants/themes';

const ThemeContext = createContext(THEMES.light);
const styleCaches = new Map(
  Object.values(THEMES).map(theme => [theme, new WeakMap()]),
);

const ThemeProvider = ({children}) => {
  const systemScheme = useColorScheme();
  const appearance = useSelector(state => state.preferences.appearance);
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;

export const useTheme = () => useContext(ThemeContext);

/** Returns `buildStyles(theme)`, built once per theme and shared by every instance of the component. */
export const useStyles = buildStyles => {
  const theme = useTheme();
  const styleCache = styleCaches.get(theme);
  if (!styleCache.has(buildStyles)) {
    styleCache.set(buildStyles, buildStyles(theme));
  }
  return styleCache.get(buildStyles);
};
