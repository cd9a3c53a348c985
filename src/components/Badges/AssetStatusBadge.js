import {useTranslation} from 'react-i18next';
import StatusBadge from './StatusBadge';

export const ASSET_STATUS_STYLES = {
  available: {fill: 'success', icon: 'check-circle-outline'},
  on_loan: {fill: 'primary', icon: 'swap-horizontal'},
  out_of_service: {fill: 'danger', icon: 'cancel'},
  archived: {fill: 'neutral', icon: 'archive-outline'},
};

const AssetStatusBadge = ({status}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge
      {...ASSET_STATUS_STYLES[status]}
      label={t(`assetStatus.${status}`)}
    />
  );
};

export default AssetStatusBadge;
