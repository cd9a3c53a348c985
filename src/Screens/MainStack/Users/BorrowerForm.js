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
import {useRecordSave} from '@utils/Hooks/useRecordSave';

const BorrowerForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const borrower = useLookup('user').byId[route.params?.id];
  const {storedName = '', company = '', phone = ''} = borrower ?? {};
  const [saveBorrower] = useSaveBorrowerMutation();
  const submitBorrower = useRecordSave(saveBorrower, borrower?.id);
  const closeForm = useCloseForm();

  const openUser = id => navigation.navigate(ROUTES.USER_DETAIL, {id});

  return (
    <FormScreen
      title={t(borrower ? 'borrower.editTitle' : 'borrower.addTitle')}
      submitLabel={t(borrower ? 'common.save' : 'borrower.submit')}
      initialValues={{name: storedName, company, phone}}
      schema={USER_DETAILS_SCHEMA}
      onSubmit={submitBorrower}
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
