import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

const More = ({navigation}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isTablet = useIsTablet();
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
              style={[styles.cell, isTablet && styles.tabletCell]}>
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
  cell: {width: '50%', padding: GAP / 2},
  tabletCell: {width: '25%'},
  tile: {flexGrow: 1},
});
