import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import {getCertificateState} from '@domain/certificates';

// Green is reserved for an asset that can be used, which a valid certificate alone does not prove.
const STYLES_BY_STATE = {
  valid: {fill: 'primary', icon: 'certificate-outline'},
  expired: {fill: 'danger', icon: 'close-circle-outline'},
  superseded: {fill: 'neutral', icon: 'history'},
  voided: {fill: 'neutral', icon: 'cancel'},
};

const CertificateBadge = ({certificate, today}) => {
  const {t} = useTranslation();
  const state = getCertificateState(certificate, today);
  return (
    <StatusBadge
      {...STYLES_BY_STATE[state]}
      label={t(`certificates.states.${state}`)}
    />
  );
};

export default CertificateBadge;
