import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import DataRequestDetail from './DataRequestDetail';
import DataRequestList from './DataRequestList';
import {PRIVACY_ROUTES} from './routeNames';

const DataRequests = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={DataRequestList}
      DetailPane={DataRequestDetail}
      detailRoute={PRIVACY_ROUTES.DATA_REQUEST_DETAIL}
      placeholder={{
        icon: 'shield-account-outline',
        title: t('dataRequests.select'),
        message: t('dataRequests.selectHint'),
      }}
    />
  );
};

export default DataRequests;
