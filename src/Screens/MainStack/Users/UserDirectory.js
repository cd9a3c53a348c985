import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import PeopleList from './PeopleList';
import PersonDetail from './PersonDetail';
import {PEOPLE_ROUTES} from './routeNames';

const People = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={PeopleList}
      DetailPane={PersonDetail}
      detailRoute={PEOPLE_ROUTES.PERSON_DETAIL}
      placeholder={{
        icon: 'account-multiple-outline',
        title: t('people.select'),
        message: t('people.selectHint'),
      }}
    />
  );
};

export default People;
