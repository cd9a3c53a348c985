import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {formatDate} from '@utils/dates';
import {formatCount} from '@utils/numbers';

/** @param {{preview: import('@api/privacyApi').RetentionPreview}} props */
const RetentionPreviewCard = ({preview: {cutoffAt, ...counts}}) => {
  const {t} = useTranslation();
  const nonZeroCounts = Object.entries(counts).filter(([, count]) => count > 0);
  const summaryKey =
    nonZeroCounts.length > 0
      ? 'retention.someExpired'
      : 'retention.noneExpired';

  return (
    <SectionCard title={t('retention.preview')}>
      {nonZeroCounts.map(([key, count]) => (
        <DetailRow
          key={key}
          label={t(`retention.counts.${key}`)}
          value={formatCount(count)}
          valueColor="danger"
        />
      ))}
      <TextRow text={t(summaryKey, {date: formatDate(cutoffAt)})} />
    </SectionCard>
  );
};

export default RetentionPreviewCard;
