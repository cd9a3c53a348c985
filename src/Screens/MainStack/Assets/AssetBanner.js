import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {ROUTES} from '@constants/routeNames';
import {formatDay, isPast} from '@utils/dates';
import {hasSubmittedBlock, needsRecheck} from '@utils/describeAssetState';

const getFirstLine = (text = '') => text.split('\n')[0].replace(/[.\s]+$/, '');

/** States the most serious reason not to pick the asset up, if there is one. */
const AssetBanner = ({asset, openIssues, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (asset.status === 'archived') {
    return (
      <Banner
        tone="warning"
        icon="archive-outline"
        title={t('assetBanner.archived')}
        message={t('assetBanner.archivedHint')}
      />
    );
  }
  if (hasSubmittedBlock(asset)) {
    const issue = openIssues.find(({isBlocking}) => isBlocking);
    const reason = getFirstLine(issue?.description ?? asset.localBlock?.reason);
    return (
      <DoNotUseBanner
        message={[reason, t('assetBanner.needsResolution')]
          .filter(Boolean)
          .join('. ')}
        action={
          issue && {
            label: t('assetBanner.review'),
            onPress: () =>
              navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issue.id}),
          }
        }
      />
    );
  }
  if (isPast(asset.nextDueAt)) {
    return (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('assetState.checkOverdue')}
        message={t('assetBanner.overdueHint', {
          when: formatDay(asset.nextDueAt, timeZone),
        })}
      />
    );
  }
  return needsRecheck(asset) ? (
    <Banner
      tone="warning"
      icon="wrench-outline"
      title={t('assetBanner.recheck')}
      message={t('assetBanner.recheckHint')}
    />
  ) : null;
};

export default AssetBanner;
