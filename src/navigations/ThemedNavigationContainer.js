import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '@providers/ThemeProvider';

const buildNavigationTheme = ({isDark, colors}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.page, card: colors.card},
});

const ThemedNavigationContainer = ({children}) => {
  const theme = useTheme();
  const styles = useStyles(buildStyles);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{enabled: false}}>
        {children}
      </NavigationContainer>
    </SafeAreaView>
  );
};

export default ThemedNavigationContainer;

const buildStyles = ({colors}) =>
  StyleSheet.create({root: {flex: 1, backgroundColor: colors.card}});
