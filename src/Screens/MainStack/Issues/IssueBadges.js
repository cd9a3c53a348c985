import {useTranslation} from 'react-i18next';
import SeverityBadge from '@components/Badges/SeverityBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import UnsentBadge from '@components/Badges/UnsentBadge';

export const ISSUE_STATUS_STYLES = {
  acknowledged: {fill: 'primary', icon: 'eye-check-outline'},
  resolved: {fill: 'success', icon: 'check'},
};

/** The severity, then how far the issue has progressed. */
const IssueBadges = ({issue: {severity, status, isUnsent}}) => {
  const {t} = useTranslation();
  return (
    <>
      <SeverityBadge severity={severity} />
      {status !== 'open' && (
        <StatusBadge
          {...ISSUE_STATUS_STYLES[status]}
          label={t(`issueStatus.${status}`)}
        />
      )}
      {isUnsent && <UnsentBadge />}
    </>
  );
};

export default IssueBadges;
