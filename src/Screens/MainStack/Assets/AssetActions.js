import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {findCertificateSummary} from '@domain/timedBlocks';
import {useHasRole} from '@providers/AccountContext';
import StartRequiredInspectionButton from '@screens/MainStack/Inspections/StartRequiredInspectionButton';
import AssetLoanButton from '@screens/MainStack/Loans/AssetLoanButton';
import {useRestrictions} from '@utils/Hooks/useRestrictions';

const AssetActions = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const [restriction] = useRestrictions(asset).restrictions;
  const blockingCertificate =
    restriction?.level === 'blocking' &&
    findCertificateSummary(asset, restriction.refId);
  const addCertificate = () =>
    navigation.navigate(ROUTES.CERTIFICATE_FORM, {
      assetId: asset.id,
      certificateTypeId: blockingCertificate.certificateTypeId,
    });

  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('assetDetail.reportIssue')}
        onPress={() =>
          navigation.navigate(ROUTES.REPORT_ISSUE, {assetId: asset.id})
        }
      />
      <AssetLoanButton asset={asset} />
      {isSupervisor && blockingCertificate ? (
        <ActionButton
          label={t('certificates.addReport')}
          onPress={addCertificate}
        />
      ) : (
        <StartRequiredInspectionButton asset={asset} />
      )}
    </>
  );
};

export default AssetActions;
