import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {useHasReportedIssue} from '@utils/Hooks/useHasReportedIssue';

/** Offers a pre-filled report of `failedItems`, until this user has reported an issue after `inspection`. */
const MinorFailuresBanner = ({
  inspection: {assetId, submittedAt},
  failedItems,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isReported = useHasReportedIssue(assetId, submittedAt);

  const openReportForm = () =>
    navigation.navigate(ROUTES.REPORT_ISSUE, {
      assetId,
      description: failedItems
        .map(({item, answer}) =>
          t('inspectionResult.failedItem', {
            note: answer.note,
            label: item.label,
          }),
        )
        .join('\n'),
      photoKeys: failedItems.flatMap(({answer}) => answer.photoKeys),
    });

  return isReported ? (
    <Banner tone="success" message={t('inspectionResult.reported')} />
  ) : (
    <Banner
      tone="warning"
      message={t('inspectionResult.minorFailures', {count: failedItems.length})}
      action={{label: t('assetDetail.reportIssue'), onPress: openReportForm}}
    />
  );
};

export default MinorFailuresBanner;
