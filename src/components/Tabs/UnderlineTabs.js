import {ScrollView, StyleSheet} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {TOUCH_TARGET} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

/** @param {{value: string, label: string, count?: number}[]} props.tabs */
const UnderlineTabs = ({tabs, value, onChange}) => {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(tab.value)}>
            <AppText
              variant={isSelected ? 'link' : 'label'}
              color={isSelected ? 'link' : 'secondaryText'}>
              {tab.count ? `${tab.label} (${tab.count})` : tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

export default UnderlineTabs;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    strip: {flexGrow: 0},
    tabs: {flexGrow: 1},
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 7,
      borderBottomWidth: 2,
      borderColor: colors.border,
    },
    selectedTab: {borderColor: colors.link},
  });
