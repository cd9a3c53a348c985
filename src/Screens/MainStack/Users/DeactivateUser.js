import {useTranslation} from 'react-i18next';
import {useSaveUserMutation} from '@api/organisationApi';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import {useCloseForm} from '@components/Forms/useCloseForm';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {isOutsideBorrower} from '@domain/borrowers';
import {useLookup} from '@providers/LookupProvider';
import ReassignmentCard from '@screens/MainStack/Assignments/ReassignmentCard';
import BorrowerBookingsCard from '@screens/MainStack/Loans/Bookings/BorrowerBookingsCard';
import BorrowerLoansCard from '@screens/MainStack/Loans/BorrowerLoansCard';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

const CONSEQUENCE_ICONS = {
  access: 'logout',
  records: 'file-document-check-outline',
  assignments: 'account-arrow-right-outline',
  shifts: 'calendar-remove-outline',
  unsent: 'cloud-upload-outline',
};
const BORROWER_CONSEQUENCE_ICONS = {
  borrowing: 'cancel',
  records: CONSEQUENCE_ICONS.records,
};

const DeactivateUser = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const user = useLookup('user').byId[id];
  const name = user?.name;
  const consequenceIcons = isOutsideBorrower(user)
    ? BORROWER_CONSEQUENCE_ICONS
    : CONSEQUENCE_ICONS;
  const [saveUser] = useSaveUserMutation();
  const closeForm = useCloseForm();

  const [deactivateUser, isDeactivating] = useAsyncAction(async () => {
    await saveUser({id, active: false}).unwrap();
    closeForm(t('deactivation.done', {name}));
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('deactivation.action')} subtitle={name} />}
      footer={
        <ActionButton
          variant="danger"
          label={t('deactivation.submit', {name: user?.storedName})}
          isLoading={isDeactivating}
          onPress={deactivateUser}
        />
      }>
      <ScrollContent>
        <ReassignmentCard userId={id} />
        <BorrowerLoansCard userId={id} />
        <BorrowerBookingsCard userId={id} />
        <SectionCard title={t('deactivation.heading')}>
          {Object.entries(consequenceIcons).map(([key, icon]) => (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} />}
              title={t(`deactivation.${key}`)}
              subtitle={t(`deactivation.${key}Hint`)}
            />
          ))}
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default DeactivateUser;
