import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import InspectionDetail from '@screens/MainStack/Inspections/InspectionDetail';
import AssignmentDetail from './AssignmentDetail';
import AssignmentsPane from './AssignmentsPane';

/**
 * Takes the optional parameters `filters`, `tab` (`overdue`, `today`, `upcoming` or `done`) and, for a
 * Supervisor, `scope` (`mine`, `everyone` or `unassigned`). The last scope also has the tab `all`.
 */
const Assignments = ({route}) => {
  const {t} = useTranslation();
  const isDoneTab = route.params?.tab === 'done';
  return (
    <SplitView
      ListPane={AssignmentsPane}
      DetailPane={isDoneTab ? InspectionDetail : AssignmentDetail}
      detailRoute={
        isDoneTab ? ROUTES.INSPECTION_DETAIL : ROUTES.ASSIGNMENT_DETAIL
      }
      placeholder={{
        icon: 'clipboard-check-outline',
        title: t('assignmentList.select'),
        message: t('assignmentList.selectHint'),
      }}
    />
  );
};

export default Assignments;
