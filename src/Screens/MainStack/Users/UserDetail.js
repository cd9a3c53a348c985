import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useResendInvitationMutation,
  useSaveUserMutation,
} from '@api/organisationApi';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PendingScreen from '@components/States/PendingScreen';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {isOutsideBorrower} from '@domain/borrowers';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import BorrowerLoanList from '@screens/MainStack/Loans/BorrowerLoanList';
import BorrowerRequestList from '@screens/MainStack/Loans/Requests/BorrowerRequestList';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {USER_ROUTES} from './routeNames';
import UserInspectionList from './UserInspectionList';
import UserOverview from './UserOverview';

const TAB_COMPONENTS = {
  overview: UserOverview,
  loans: BorrowerLoanList,
  bookings: BorrowerRequestList,
  inspections: UserInspectionList,
};

const UserDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const user = useLookup('user').byId[id];
  const isAdmin = useHasRole('admin');
  const [selectedTab, setSelectedTab] = useState('overview');
  const [saveUser] = useSaveUserMutation();
  const [resendInvitation] = useResendInvitationMutation();

  const [inviteUser, isInviting] = useAsyncAction(async () => {
    const {email} = await resendInvitation(id).unwrap();
    showSuccess(t('personForm.invited', {email}));
  });

  const [reactivateUser, isReactivating] = useAsyncAction(async () => {
    const {name} = await saveUser({id, active: true}).unwrap();
    showSuccess(t('person.reactivated', {name}));
  });

  if (!user) {
    return <PendingScreen title={t('person.title')} isMissing />;
  }

  const TabContent = TAB_COMPONENTS[selectedTab];
  const tabs = Object.keys(TAB_COMPONENTS)
    .filter(value => value !== 'inspections' || !isOutsideBorrower(user))
    .map(value => ({value, label: t(`person.tabs.${value}`)}));
  // Only an Admin receives `status`.
  const footerAction = {
    invited: {
      label: t('person.resend'),
      isLoading: isInviting,
      onPress: inviteUser,
    },
    deactivated: {
      label: t('person.reactivate'),
      isLoading: isReactivating,
      onPress: reactivateUser,
    },
  }[user.status];
  const canEdit = isAdmin
    ? user.status !== 'erased'
    : isOutsideBorrower(user) && user.active;
  const formRoute = isOutsideBorrower(user)
    ? USER_ROUTES.BORROWER_FORM
    : USER_ROUTES.USER_FORM;
  const editButton = canEdit && (
    <IconButton
      icon="pencil-outline"
      size={24}
      label={t('personForm.editTitle')}
      onPress={() => navigation.navigate(formRoute, {id})}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={selectedTab === 'overview' ? t('person.title') : user.name}
          actions={editButton}>
          <UnderlineTabs
            tabs={tabs}
            value={selectedTab}
            onChange={setSelectedTab}
          />
        </ScreenHeader>
      }
      footer={footerAction && <ActionButton {...footerAction} />}>
      <TabContent user={user} />
    </ScreenLayout>
  );
};

export default UserDetail;
