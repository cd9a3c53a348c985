import {useTranslation} from 'react-i18next';
import {
  useGetQualificationQuery,
  useVoidQualificationMutation,
} from '@api/qualificationsApi';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import UserQualificationsCard from '@components/Qualifications/UserQualificationsCard';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import {useSheet} from '@utils/Hooks/useSheet';
import QualificationSummary from './QualificationSummary';

const QualificationDetail = ({route, navigation}) => {
  const {id} = route.params;
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const voidSheet = useSheet();
  const [voidQualification] = useVoidQualificationMutation();
  const {
    record: qualification,
    error,
    refetch,
  } = useClosableRecord('qualification', id, useGetQualificationQuery);
  const {userId, qualificationTypeId} = qualification ?? {};
  const holderName = useLookup('user').byId[userId]?.name;
  const typeName =
    useLookup('qualificationType').byId[qualificationTypeId]?.name;
  useReadOnView(id);
  if (!qualification) {
    return (
      <PendingScreen
        title={t('qualifications.type')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const actions = (
    <>
      <ActionButton
        variant="secondary"
        label={t('qualificationDetail.void')}
        onPress={voidSheet.openSheet}
      />
      <ActionButton
        label={t('qualificationDetail.renew')}
        onPress={() =>
          navigation.navigate(ROUTES.QUALIFICATION_FORM, {
            userId,
            qualificationTypeId,
          })
        }
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={typeName ?? t('qualifications.type')}
          subtitle={holderName}
        />
      }
      footer={isSupervisor && !qualification.voidedAt && actions}>
      <ScrollContent>
        <QualificationSummary qualification={qualification} />
        <UserQualificationsCard
          title={t('qualificationDetail.others')}
          userId={userId}
          excludedId={id}
        />
      </ScrollContent>
      <NoteSheet
        {...voidSheet.props}
        isDestructive
        title={t('qualificationDetail.voidTitle', {type: typeName})}
        message={t('qualificationDetail.voidMessage', {name: holderName})}
        label={t('qualificationDetail.voidReason')}
        confirmLabel={t('qualificationDetail.voidConfirm')}
        onSubmit={reason => voidQualification({id, reason}).unwrap()}
        onConfirmed={() => showSuccess(t('qualificationDetail.voided'))}
      />
    </ScreenLayout>
  );
};

export default QualificationDetail;
