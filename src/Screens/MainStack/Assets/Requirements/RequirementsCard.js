import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import {listRequirements} from '@domain/requirements';
import {useHasRole} from '@providers/AccountContext';
import {ASSET_SCHEDULES_ROUTE} from '../routeNames';
import CertificateRow from './CertificateRow';
import DraftRows from './DraftRows';
import IssueRow from './IssueRow';
import MissingRow from './MissingRow';
import OneOffAssignmentRow from './OneOffAssignmentRow';
import QualificationRequirementRow from './QualificationRequirementRow';
import ScheduleRow from './ScheduleRow';

const ROWS_BY_KIND = {
  certificate: CertificateRow,
  draft: DraftRows,
  issue: IssueRow,
  missing: MissingRow,
  schedule: ScheduleRow,
  oneOffAssignment: OneOffAssignmentRow,
  qualification: QualificationRequirementRow,
};

/** Each requirement of `asset` with its state and next action. */
const RequirementsCard = ({
  asset,
  restrictions,
  user,
  timeZone,
  onOpenInspections,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const editAction = {
    label: t('schedules.edit'),
    onPress: () => navigation.navigate(ASSET_SCHEDULES_ROUTE, {id: asset.id}),
  };
  const requirements = listRequirements(asset, restrictions, user);
  return requirements.length === 0 ? null : (
    <SectionCard
      title={t('requirements.title')}
      action={isSupervisor && editAction}>
      {requirements.map(requirement => {
        const Row = ROWS_BY_KIND[requirement.kind];
        return (
          <Row
            key={`${requirement.kind}:${requirement.key}`}
            requirement={requirement}
            asset={asset}
            timeZone={timeZone}
            onOpenInspections={onOpenInspections}
          />
        );
      })}
    </SectionCard>
  );
};

export default RequirementsCard;
