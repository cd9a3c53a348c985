import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import {getRequestState} from '@domain/loanRules';

const STATE_STYLES = {
  requested: {fill: 'due', icon: 'timer-sand'},
  // Green is reserved for an asset that is ready, and an approved one may need an inspection.
  approved: {fill: 'primary', icon: 'check-circle-outline'},
  declined: {fill: 'neutral', icon: 'close-circle-outline'},
  cancelled: {fill: 'neutral', icon: 'minus-circle-outline'},
  expired: {fill: 'neutral', icon: 'clock-remove-outline'},
  fulfilled: {fill: 'neutral', icon: 'swap-horizontal'},
};

const LoanRequestBadge = ({loanRequest}) => {
  const {t} = useTranslation();
  const state = getRequestState(loanRequest);
  return (
    <StatusBadge
      {...STATE_STYLES[state]}
      label={t(`loanRequest.statuses.${state}`)}
    />
  );
};

export default LoanRequestBadge;
