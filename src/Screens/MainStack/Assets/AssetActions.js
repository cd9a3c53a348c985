import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {getInspectionDraftKey} from '@screens/MainStack/Inspections/inspectionDraft';
import AssetLoanButton from '@screens/MainStack/Loans/AssetLoanButton';
import {hasDraft} from '@sync/drafts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const AssetActions = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCheckStarted = useLocalQuery(
    hasDraft,
    getInspectionDraftKey(asset.id, asset.templateId),
  );
  const params = {assetId: asset.id};

  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('assetDetail.reportIssue')}
        onPress={() => navigation.navigate(ROUTES.REPORT_ISSUE, params)}
      />
      <AssetLoanButton asset={asset} />
      <ActionButton
        label={t(
          isCheckStarted ? 'assetDetail.resumeCheck' : 'assetDetail.startCheck',
        )}
        onPress={() => navigation.navigate(ROUTES.RUN_INSPECTION, params)}
      />
    </>
  );
};

export default AssetActions;
