import {useTranslation} from 'react-i18next';
import AuditEntryList from './AuditEntryList';

const AssetAuditTab = ({asset}) => {
  const {t} = useTranslation();
  return (
    <AuditEntryList
      params={{assetId: asset.id, isSecondary: false}}
      emptyMessage={t('audit.noneForAsset')}
    />
  );
};

export default AssetAuditTab;
