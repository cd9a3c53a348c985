import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';
import {formatDate, formatDateTime} from '@utils/dates';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';
import CertificateBadge from './CertificateBadge';

const CertificateFacts = ({certificate, siteId}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const certificateType =
    useLookup('certificateType').byId[certificate.certificateTypeId];
  const timeZone = useSiteTimeZone(siteId);
  const today = useSiteDate(siteId);
  const describeEvent = (userId, instant) =>
    instant &&
    joinDetails(usersById[userId]?.name, formatDateTime(instant, timeZone));
  const valuesByName = {
    examinedOn: formatDate(certificate.examinedOn),
    expiresOn: formatDate(certificate.expiresOn),
    examinerName: certificate.examinerName,
    examinerCompany: certificate.examinerCompany,
    reference: certificate.reference,
    recordedBy: describeEvent(certificate.recordedBy, certificate.receivedAt),
    voidedBy: describeEvent(certificate.voidedBy, certificate.voidedAt),
  };

  return (
    <SectionCard title={certificateType?.name}>
      <DetailRow label={t('certificates.state')}>
        <CertificateBadge certificate={certificate} today={today} />
      </DetailRow>
      {Object.entries(valuesByName)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow
            key={name}
            label={t(`certificates.${name}`)}
            value={value}
          />
        ))}
    </SectionCard>
  );
};

export default CertificateFacts;
