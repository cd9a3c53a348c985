import {useTranslation} from 'react-i18next';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import StatusBadge from './StatusBadge';

export const READINESS_STYLES = {
  blocked: {fill: 'danger', icon: 'cancel'},
  check_required: {fill: 'due', icon: 'clipboard-alert-outline'},
  ready: {fill: 'success', icon: 'check-circle-outline'},
  // Replaces `ready` in a banner, for a user who lacks a required qualification.
  unauthorised: {fill: 'danger', icon: 'account-cancel-outline'},
};

/** The only coloured badge of an asset. */
const ReadinessBadge = ({asset}) => {
  const {t} = useTranslation();
  const {readiness} = useRestrictions(asset);
  return readiness ? (
    <StatusBadge
      {...READINESS_STYLES[readiness]}
      label={t(`readiness.${readiness}`)}
    />
  ) : null;
};

export default ReadinessBadge;
