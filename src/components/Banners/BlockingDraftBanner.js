import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DoNotUseBanner from './DoNotUseBanner';
import {ROUTES} from '@constants/routeNames';
import {getIssueDraftKey} from '@domain/issueDraft';

/** Returns `{name, params}` of the route that resumes the draft with `draftKey`. */
const getDraftRoute = draftKey => {
  const [kind, assetId, templateId] = draftKey.split(':');
  if (kind === 'inspection') {
    return {name: ROUTES.RUN_INSPECTION, params: {assetId, templateId}};
  }
  // A report that was started from the Issues list has no `assetId` parameter.
  const params = draftKey === getIssueDraftKey() ? {} : {assetId};
  return {name: ROUTES.REPORT_ISSUE, params};
};

/** Says that a draft check or issue finds `asset` unsafe, and opens that draft. */
const BlockingDraftBanner = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!asset.blockingDraftKey) {
    return null;
  }

  const {name, params} = getDraftRoute(asset.blockingDraftKey);
  return (
    <DoNotUseBanner
      message={t('assetBanner.unsubmittedFault', {name: asset.name})}
      action={{
        label: t('assetBanner.finish'),
        onPress: () => navigation.navigate(name, params),
      }}
    />
  );
};

export default BlockingDraftBanner;
