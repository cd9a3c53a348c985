import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {formatDate, formatDaysAgo} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import RequirementRow from './RequirementRow';

const CertificateRow = ({requirement: {record, level}, asset, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const nowMs = useCurrentMinute();
  const {certificateId, certificateTypeId, expiresAt, requiredAt} = record;
  const certificate = useLocalRecord('certificate', certificateId);
  const isValid = Boolean(certificateId) && nowMs < Date.parse(expiresAt);

  const describeValidity = () => {
    if (!certificateId) {
      return t('requirements.certificate.missing');
    }
    const lastValidMs = Date.parse(expiresAt) - 1;
    return isValid
      ? t('requirements.certificate.valid', {
          date: formatDate(lastValidMs, timeZone),
        })
      : t('requirements.certificate.expired', {
          when: formatDaysAgo(lastValidMs, timeZone),
        });
  };

  const describeNeed = () =>
    requiredAt
      ? t('requirements.certificate.requiredFrom', {
          date: formatDate(requiredAt, timeZone),
        })
      : t('requirements.certificate.notRequired');

  const addAction = {
    label: t('certificates.addReport'),
    onPress: () =>
      navigation.navigate(ROUTES.CERTIFICATE_FORM, {
        assetId: asset.id,
        certificateTypeId,
      }),
  };
  const openCertificate = () =>
    navigation.navigate(
      ROUTES.CERTIFICATE_DETAIL,
      {id: certificateId},
      {pop: true},
    );

  return (
    <RequirementRow
      state={level === 'met' && !isValid ? 'pending' : level}
      title={record.typeName}
      subtitle={joinDetails(
        describeValidity(),
        !isValid && level !== 'blocking' && describeNeed(),
        isValid &&
          certificate?.documentKeys.length === 0 &&
          t('requirements.certificate.noDocument'),
      )}
      action={isSupervisor && !isValid && Boolean(requiredAt) && addAction}
      onOpen={certificateId ? openCertificate : undefined}
    />
  );
};

export default CertificateRow;
