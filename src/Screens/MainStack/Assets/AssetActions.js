import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import StartRequiredInspectionButton from '@screens/MainStack/Inspections/StartRequiredInspectionButton';
import AssetLoanButton from '@screens/MainStack/Loans/AssetLoanButton';

const AssetActions = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
      <StartRequiredInspectionButton asset={asset} />
    </>
  );
};

export default AssetActions;
