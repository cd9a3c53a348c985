import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import UserList from './UserList';
import UserDetail from './UserDetail';
import {ROUTES} from '@constants/routeNames';

const UserDirectory = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={UserList}
      DetailPane={UserDetail}
      detailRoute={ROUTES.USER_DETAIL}
      placeholder={{
        icon: 'account-multiple-outline',
        title: t('people.select'),
        message: t('people.selectHint'),
      }}
    />
  );
};

export default UserDirectory;
