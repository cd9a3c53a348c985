import {useTranslation} from 'react-i18next';
import ResultBadge from '@components/Badges/ResultBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import {UNSERVICEABLE_SCORE} from '@domain/inspectionRules';

/** The result of an inspection. A pass whose condition score blocked the asset does not show as passed. */
const OutcomeBadge = ({inspection: {result, aiCondition}}) => {
  const {t} = useTranslation();
  return result === 'pass' && aiCondition?.score === UNSERVICEABLE_SCORE ? (
    <StatusBadge
      fill="danger"
      icon="cancel"
      label={t(`condition.names.${UNSERVICEABLE_SCORE}`)}
    />
  ) : (
    <ResultBadge result={result} />
  );
};

export default OutcomeBadge;
