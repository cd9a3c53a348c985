import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {GAP, WIDE_MIN_WIDTH} from '@constants/sizing';
import {useRouteTable} from '@navigations/RouteTableContext';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import MoreTile from './MoreTile';
import {listTileGroups} from './tileGroups';

const LARGE_FONT_SCALE = 1.3;

const More = ({navigation}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isTablet = useIsTablet();
  const {width, fontScale} = useWindowDimensions();
  const hasLargeText = fontScale > LARGE_FONT_SCALE;
  const maxColumnCount = width >= WIDE_MIN_WIDTH ? 3 : 2;
  const columnCount = hasLargeText ? maxColumnCount - 1 : maxColumnCount;
  const [organisation] = useLookup('organisation').list;
  const groups = listTileGroups(useRouteTable(), user);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="none"
          title={t('routes.More')}
          subtitle={organisation?.name}
        />
      }>
      <ScrollContent isWide>
        {groups.map(({name, routes}) => (
          <View key={name} style={styles.group}>
            <AppText variant="section" role="heading">
              {t(`tileGroups.${name}`)}
            </AppText>
            <View style={styles.grid}>
              {routes.map(route => (
                <View
                  key={route.name}
                  style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                  <MoreTile
                    route={route}
                    isWide={isTablet || hasLargeText}
                    onPress={() => navigation.navigate(route.name)}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default More;

const styles = StyleSheet.create({
  group: {gap: GAP},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
});
