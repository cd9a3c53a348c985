import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {isDraftBlocking} from '@screens/MainStack/Inspections/inspectionDraft';
import {getIssueDraftKey} from '@screens/MainStack/Issues/issueDraft';
import {getDraft} from '@sync/drafts';
import {listInspectionDrafts} from '@sync/queries/inspections';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Returns `{name, params}` of the route that resumes a draft which would block `assetId`, or null. */
const findBlockingDraftRoute = async (database, assetId) => {
  const inspectionDraft = (await listInspectionDrafts(database)).find(
    draft => draft.assetId === assetId && isDraftBlocking(draft),
  );
  if (inspectionDraft) {
    const {templateId} = inspectionDraft.checklist;
    return {name: ROUTES.RUN_INSPECTION, params: {assetId, templateId}};
  }
  // A report that was started from the Issues list has no `assetId` parameter.
  for (const params of [{assetId}, {}]) {
    const draft = await getDraft(database, getIssueDraftKey(params.assetId));
    if (draft?.assetId === assetId && draft.severity === 'critical') {
      return {name: ROUTES.REPORT_ISSUE, params};
    }
  }
  return null;
};

/** Warns that a draft check or issue finds `asset` unsafe, which its status does not show yet. */
const UnsubmittedFaultBanner = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Draft edits do not notify queries, so the focus argument reloads the result on return.
  const draftRoute = useLocalQuery(
    findBlockingDraftRoute,
    asset.id,
    useIsFocused(),
  );

  return draftRoute ? (
    <Banner
      tone="danger"
      icon="cancel"
      title={t('assetBanner.doNotUse')}
      message={t('assetBanner.unsubmittedFault', {name: asset.name})}
      action={{
        label: t('assetBanner.finish'),
        onPress: () => navigation.navigate(draftRoute.name, draftRoute.params),
      }}
    />
  ) : null;
};

export default UnsubmittedFaultBanner;
