import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {formatDay, isPast} from '@utils/dates';
import {describeUnavailability} from '../loanRules';

/** A banner for each item that cannot be lent or whose check is overdue. */
const AssetWarnings = ({items, timeZone, onRemove}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return items.map(({asset}) => {
    const unavailability = describeUnavailability(asset);
    if (unavailability) {
      return (
        <Banner
          key={asset.id}
          tone="danger"
          icon="cancel"
          title={t('lend.doNotHandOver')}
          message={unavailability}
          action={{
            label: t('lend.remove'),
            onPress: () => onRemove([asset.id]),
          }}
        />
      );
    }
    return (
      isPast(asset.nextDueAt) && (
        <Banner
          key={asset.id}
          tone="warning"
          icon="clock-alert-outline"
          title={t('assetState.checkOverdue')}
          message={t('lend.checkOverdue', {
            name: asset.name,
            when: formatDay(asset.nextDueAt, timeZone),
          })}
          action={{
            label: t('lend.checkNow'),
            onPress: () =>
              navigation.navigate(ROUTES.RUN_INSPECTION, {assetId: asset.id}),
          }}
        />
      )
    );
  });
};

export default AssetWarnings;
