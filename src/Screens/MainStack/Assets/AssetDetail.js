import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PendingScreen from '@components/States/PendingScreen';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {isArchived} from '@domain/restrictions';
import {useLookup} from '@providers/LookupProvider';
import AssetAuditTab from '@screens/MainStack/Audit/AssetAuditTab';
import AssetInspectionsTab from '@screens/MainStack/Inspections/AssetInspectionsTab';
import AssetIssuesTab from '@screens/MainStack/Issues/AssetIssuesTab';
import AssetLoansTab from '@screens/MainStack/Loans/AssetLoansTab';
import {listOpenIssues} from '@sync/queries/issues';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import AssetActions from './AssetActions';
import AssetMenu from './AssetMenu';
import AssetOverview from './AssetOverview';

const MAX_OPEN_ISSUE_COUNT = 99;
const TAB_COMPONENTS = {
  overview: AssetOverview,
  checks: AssetInspectionsTab,
  loans: AssetLoansTab,
  issues: AssetIssuesTab,
  audit: AssetAuditTab,
};

const AssetDetail = ({id, onClose}) => {
  const {t} = useTranslation();
  const [selectedTab, setSelectedTab] = useState('overview');
  const asset = useLocalRecord('asset', id);
  const {readiness} = useRestrictions(asset);
  const site = useLookup('site').byId[asset?.siteId];
  const openIssues =
    useLocalQuery(listOpenIssues, {assetId: id}, MAX_OPEN_ISSUE_COUNT) ?? [];
  if (!asset) {
    return (
      <PendingScreen
        title={t('assetDetail.title')}
        isMissing={asset === null}
      />
    );
  }

  const TabContent = TAB_COMPONENTS[selectedTab];
  const tabs = Object.keys(TAB_COMPONENTS).map(value => ({
    value,
    label: t(`assetDetail.tabs.${value}`),
    count: value === 'issues' ? openIssues.length : 0,
  }));
  // Only the overview has the readiness banner, so the header states it on the other tabs.
  const headerDetail =
    selectedTab === 'overview'
      ? [site?.name, asset.location].filter(Boolean).join(', ')
      : t(`readiness.${readiness}`);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={asset.name}
          subtitle={joinDetails(asset.assetTag, headerDetail)}
          actions={<AssetMenu asset={asset} onDeleted={onClose} />}>
          <UnderlineTabs
            tabs={tabs}
            value={selectedTab}
            onChange={setSelectedTab}
          />
        </ScreenHeader>
      }
      footer={!isArchived(asset) && <AssetActions asset={asset} />}>
      <TabContent
        asset={asset}
        openIssues={openIssues}
        onSelectTab={setSelectedTab}
      />
    </ScreenLayout>
  );
};

export default AssetDetail;
