import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetAssignmentQuery} from '@api/assignmentsApi';
import ActionButton from '@components/Buttons/ActionButton';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import StartInspectionButton from '@screens/MainStack/Inspections/StartInspectionButton';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import AssignmentActionsCard from './AssignmentActionsCard';
import {isAssignmentOpen} from '@domain/assignmentState';
import AssignmentSummaryCard from './AssignmentSummaryCard';

const AssignmentDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  // The working set holds only open assignments.
  const localRecord = useLocalRecord('assignment', id);
  const {currentData, error, refetch} = useGetAssignmentQuery(id, {
    skip: localRecord !== null,
  });
  const assignment = localRecord ?? (error ? undefined : currentData);
  useReadOnView(id);
  if (!assignment) {
    return (
      <PendingScreen
        title={t('routes.AssignmentDetail')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const isOpen = isAssignmentOpen(assignment);
  const startButton = (
    <StartInspectionButton
      assetId={assignment.assetId}
      templateId={assignment.templateId}
      assignmentId={id}
    />
  );
  const resultButton = assignment.inspectionId && (
    <ActionButton
      variant="secondary"
      label={t('assignment.viewResult')}
      onPress={() =>
        navigation.navigate(ROUTES.INSPECTION_DETAIL, {
          id: assignment.inspectionId,
        })
      }
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(
            assignment.isRecurring
              ? 'assignment.recurringTitle'
              : 'routes.AssignmentDetail',
          )}
        />
      }
      footer={isOpen ? startButton : resultButton}>
      <ScrollContent>
        <LinkedAssetCard assetId={assignment.assetId} />
        <AssignmentSummaryCard assignment={assignment} />
        {isSupervisor && isOpen && (
          <AssignmentActionsCard assignment={assignment} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AssignmentDetail;
