import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveBorrowerMutation} from '@api/organisationApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import UserDetailsFields from '@components/Forms/UserDetailsFields';
import {ROUTES} from '@constants/routeNames';
import {USER_DETAILS_SCHEMA} from '@domain/borrowers';
import {useLookup} from '@providers/LookupProvider';
import LikelyMatches from '@screens/MainStack/Loans/Borrowers/LikelyMatches';
import {selectChangedValues} from '@utils/formChanges';
import {useClientId} from '@utils/Hooks/useClientId';

const BorrowerForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const borrower = useLookup('user').byId[route.params?.id];
  const {name = '', company = '', phone = ''} = borrower ?? {};
  const [initialValues] = useState({name, company, phone});
  const [saveBorrower] = useSaveBorrowerMutation();
  const getClientId = useClientId();
  const closeForm = useCloseForm();

  const buildBody = values =>
    borrower
      ? {...selectChangedValues(initialValues, values), id: borrower.id}
      : {...values, clientId: getClientId(values)};

  const openUser = id => navigation.navigate(ROUTES.USER_DETAIL, {id});

  return (
    <FormScreen
      title={t(borrower ? 'borrower.editTitle' : 'borrower.addTitle')}
      submitLabel={t(borrower ? 'common.save' : 'borrower.submit')}
      initialValues={initialValues}
      schema={USER_DETAILS_SCHEMA}
      onSubmit={values => saveBorrower(buildBody(values)).unwrap()}
      onSaved={saved => closeForm(t('organisation.saved', {name: saved.name}))}>
      {!borrower && <Banner message={t('borrower.addHint')} />}
      <Card>
        <UserDetailsFields>
          {!borrower && <LikelyMatches onSelect={openUser} />}
        </UserDetailsFields>
      </Card>
    </FormScreen>
  );
};

export default BorrowerForm;
