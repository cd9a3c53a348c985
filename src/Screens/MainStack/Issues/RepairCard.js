import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import DocumentGrid from '@components/Media/DocumentGrid';
import {formatPence} from '@utils/money';

const RepairCard = ({
  issue: {repairedBy = '', repairCostPence = null, jobSheetKeys = []},
}) => {
  const {t} = useTranslation();
  const hasCost = repairCostPence !== null;
  const hasJobSheet = jobSheetKeys.length > 0;
  return repairedBy || hasCost || hasJobSheet ? (
    <SectionCard title={t('repair.title')}>
      {Boolean(repairedBy) && (
        <DetailRow label={t('repair.repairedBy')} value={repairedBy} />
      )}
      {hasCost && (
        <DetailRow
          label={t('repair.cost')}
          value={formatPence(repairCostPence)}
        />
      )}
      {hasJobSheet && (
        <DetailRow label={t('repair.jobSheet')}>
          <DocumentGrid mediaKeys={jobSheetKeys} />
        </DetailRow>
      )}
    </SectionCard>
  ) : null;
};

export default RepairCard;
