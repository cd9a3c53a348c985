import {useTranslation} from 'react-i18next';
import {RESULT_STYLES} from '@components/Badges/ResultBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import {getInspectionOutcome} from '@domain/inspectionOutcome';

const OUTCOME_STYLES = {
  passed: RESULT_STYLES.pass,
  accepted: RESULT_STYLES.pass,
  passedWithFailures: {fill: 'due', icon: 'alert-outline'},
  incomplete: {fill: 'due', icon: 'account-clock-outline'},
  notInspected: RESULT_STYLES.na,
  rejected: {fill: 'neutral', icon: 'close'},
  failed: RESULT_STYLES.fail,
  unserviceable: {fill: 'danger', icon: 'cancel'},
};

const OutcomeBadge = ({inspection}) => {
  const {t} = useTranslation();
  const outcome = getInspectionOutcome(inspection);
  return (
    <StatusBadge
      {...OUTCOME_STYLES[outcome]}
      label={t(`inspectionOutcome.${outcome}`, {
        count: inspection.failedItemLabels?.length,
      })}
    />
  );
};

export default OutcomeBadge;
