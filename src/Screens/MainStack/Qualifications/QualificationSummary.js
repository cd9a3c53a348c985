import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import DocumentGrid from '@components/Media/DocumentGrid';
import {useValidity} from '@components/Qualifications/useValidity';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';
import {joinDetails} from '@utils/text';

const QualificationSummary = ({qualification}) => {
  const {t} = useTranslation();
  const {qualificationTypeId, reference, documentKeys, voidedAt} =
    qualification;
  const usersById = useLookup('user').byId;
  const validity = useValidity(qualification);
  const categoryNames = useLookup('category')
    .list.filter(category =>
      category.qualificationTypeIds.includes(qualificationTypeId),
    )
    .map(category => category.name);
  const describeEvent = (instant, userId) =>
    joinDetails(formatDate(instant), usersById[userId]?.name);

  return (
    <>
      {voidedAt ? (
        <Banner
          tone="danger"
          icon="cancel"
          title={t('qualificationDetail.isVoided')}
          message={qualification.voidReason}
        />
      ) : (
        <Banner tone={validity.iconColor} title={validity.text} />
      )}
      <SectionCard>
        {Boolean(reference) && (
          <DetailRow label={t('qualifications.reference')} value={reference} />
        )}
        <DetailRow
          label={t('qualificationDetail.acceptedFor')}
          value={
            categoryNames.join(', ') || t('qualificationDetail.noCategory')
          }
        />
        <DetailRow
          label={t('qualificationDetail.recorded')}
          value={describeEvent(
            qualification.receivedAt,
            qualification.recordedBy,
          )}
        />
        {voidedAt && (
          <DetailRow
            label={t('qualificationDetail.voidedBy')}
            value={describeEvent(voidedAt, qualification.voidedBy)}
          />
        )}
      </SectionCard>
      <Card>
        <AppText variant="section" role="heading">
          {t('qualifications.documents')}
        </AppText>
        {documentKeys.length > 0 ? (
          <DocumentGrid mediaKeys={documentKeys} />
        ) : (
          <AppText variant="secondary">
            {t('qualificationDetail.noDocument')}
          </AppText>
        )}
      </Card>
    </>
  );
};

export default QualificationSummary;
