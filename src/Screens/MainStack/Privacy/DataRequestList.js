import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListDataRequestsInfiniteQuery} from '@api/privacyApi';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {useServerList} from '@utils/Hooks/useLists';
import DataRequestCard from './DataRequestCard';
import {PRIVACY_ROUTES} from './routeNames';

const TABS = ['open', 'closed'];

const DataRequestList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('open');
  const list = useServerList(
    useListDataRequestsInfiniteQuery({isOpen: tab === 'open'}),
  );
  const recordAction = {
    icon: 'plus',
    label: t('dataRequestForm.title'),
    onPress: () => navigation.navigate(PRIVACY_ROUTES.DATA_REQUEST_FORM),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.DataRequests')}
          actions={<IconButton color="link" {...recordAction} />}>
          <UnderlineTabs
            tabs={TABS.map(value => ({
              value,
              label: t(`dataRequests.tabs.${value}.label`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </ScreenHeader>
      }>
      <PagedList
        list={list}
        renderItem={request => (
          <DataRequestCard
            request={request}
            isSelected={request.id === selectedId}
            onPress={() => onSelect(request.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t(`dataRequests.tabs.${tab}.empty`)}
            message={t(`dataRequests.tabs.${tab}.emptyHint`)}
            action={tab === 'open' ? recordAction : undefined}
          />
        }
      />
    </ScreenLayout>
  );
};

export default DataRequestList;
