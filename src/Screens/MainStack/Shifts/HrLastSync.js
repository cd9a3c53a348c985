import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DetailRow from '@components/Cards/DetailRow';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import Avatar from '@components/Icons/Avatar';
import {formatDateTime} from '@utils/dates';
import {formatCount} from '@utils/numbers';
import HrFailureBanner from './HrFailureBanner';

const COUNT_KEYS = [
  'shiftCount',
  'createdCount',
  'updatedCount',
  'removedCount',
];

const HrLastSync = ({connection}) => {
  const {t} = useTranslation();
  const {lastResult: result, lastSyncAt, lastSuccessAt} = connection;

  if (!result) {
    return <Banner message={t('hr.notSynced')} />;
  }
  if (result.failureCode) {
    return (
      <>
        <HrFailureBanner title={t('hr.syncFailed')} result={result} />
        <SectionCard>
          <DetailRow
            label={t('hr.lastAttempt')}
            value={formatDateTime(lastSyncAt)}
          />
          <DetailRow
            label={t('hr.lastSuccess')}
            value={
              lastSuccessAt ? formatDateTime(lastSuccessAt) : t('hr.never')
            }
          />
        </SectionCard>
      </>
    );
  }

  const unlistedCount =
    result.unmatchedPersonCount - result.unmatchedPeople.length;
  return (
    <>
      <SectionCard
        title={t('hr.lastSync')}
        caption={formatDateTime(lastSyncAt)}>
        {COUNT_KEYS.map(key => (
          <DetailRow
            key={key}
            label={t(`hr.counts.${key}`)}
            value={formatCount(result[key])}
          />
        ))}
      </SectionCard>
      {result.unmatchedSites.length > 0 && (
        <Banner
          tone="warning"
          message={t('hr.unmatchedSites', {
            count: result.unmatchedSites.length,
            names: result.unmatchedSites.join(', '),
          })}
        />
      )}
      {result.unmatchedPersonCount > 0 && (
        <SectionCard
          title={t('hr.unmatchedPeople', {count: result.unmatchedPersonCount})}>
          <TextRow text={t('hr.unmatchedHint')} />
          {result.unmatchedPeople.map((name, index) => (
            <ListRow
              key={index}
              leading={<Avatar name={name} fill="neutral" />}
              title={name}
            />
          ))}
          {unlistedCount > 0 && (
            <TextRow text={t('hr.unlisted', {count: unlistedCount})} />
          )}
        </SectionCard>
      )}
    </>
  );
};

export default HrLastSync;
