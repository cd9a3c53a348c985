import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PendingScreen from '@components/States/PendingScreen';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {useHasRole} from '@providers/AccountContext';
import AssetAuditTab from '@screens/MainStack/Audit/AssetAuditTab';
import AssetInspectionsTab from '@screens/MainStack/Inspections/AssetInspectionsTab';
import AssetIssuesTab from '@screens/MainStack/Issues/AssetIssuesTab';
import AssetLoansTab from '@screens/MainStack/Loans/AssetLoansTab';
import {listOpenIssues} from '@sync/queries/issues';
import {describeCheckWarning} from '@utils/describeAssetState';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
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
  useCurrentMinute();
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const [selectedTab, setSelectedTab] = useState('overview');
  const asset = useLocalRecord('asset', id);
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

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={asset.name}
          subtitle={joinDetails(
            asset.assetTag,
            describeCheckWarning(asset) ?? t(`assetStatus.${asset.status}`),
          )}
          actions={
            isSupervisor && <AssetMenu asset={asset} onDeleted={onClose} />
          }>
          <UnderlineTabs
            tabs={tabs}
            value={selectedTab}
            onChange={setSelectedTab}
          />
        </ScreenHeader>
      }
      footer={asset.status !== 'archived' && <AssetActions asset={asset} />}>
      <TabContent
        asset={asset}
        openIssues={openIssues}
        onSelectTab={setSelectedTab}
      />
    </ScreenLayout>
  );
};

export default AssetDetail;
