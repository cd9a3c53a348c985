import {useTranslation} from 'react-i18next';
import StatusBadge from './StatusBadge';

export const SEVERITY_STYLES = {
  low: {fill: 'neutral', icon: 'information-outline'},
  medium: {fill: 'due', icon: 'alert-circle-outline'},
  high: {fill: 'overdue', icon: 'alert-outline'},
  critical: {fill: 'danger', icon: 'alert-octagon-outline'},
};

const SeverityBadge = ({severity}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge
      {...SEVERITY_STYLES[severity]}
      label={t(`severity.${severity}`)}
    />
  );
};

export default SeverityBadge;
