import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Card from '@components/Cards/Card';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useRouteTable} from '@navigations/RouteTableContext';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {hasRole} from '@utils/roles';

const LARGE_FONT_SCALE = 1.3;

const More = ({navigation}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {fontScale} = useWindowDimensions();
  const columnCount =
    (useIsTablet() ? 4 : 2) / (fontScale > LARGE_FONT_SCALE ? 2 : 1);
  const [organisation] = useLookup('organisation').list;
  const tileRoutes = useRouteTable().filter(
    route => route.tile && hasRole(user, route.minimumRole),
  );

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
        <View style={styles.grid}>
          {tileRoutes.map(({name, tile}) => (
            <View
              key={name}
              style={[styles.cell, {width: `${100 / columnCount}%`}]}>
              <Card
                style={styles.tile}
                onPress={() => navigation.navigate(name)}>
                <IconCircle {...tile} size={42} />
                <AppText variant="cardTitle">{t(`routes.${name}`)}</AppText>
              </Card>
            </View>
          ))}
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default More;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
  tile: {flexGrow: 1},
});
