import {useTranslation} from 'react-i18next';
import {useHasRole} from '@providers/AccountContext';
import EvidencePackCard from '@screens/MainStack/Reports/EvidencePackCard';
import AuditEntryList from './AuditEntryList';

const AssetAuditTab = ({asset}) => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  return (
    <AuditEntryList
      params={{assetId: asset.id, isSecondary: false}}
      header={isSupervisor ? <EvidencePackCard asset={asset} /> : null}
      emptyMessage={t('audit.noneForAsset')}
    />
  );
};

export default AssetAuditTab;
