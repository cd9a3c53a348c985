import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetCertificateExpiriesQuery} from '@api/expiriesApi';
import ScrollContent from '@components/Layout/ScrollContent';
import SiteFilterChip from '@components/Lists/SiteFilterChip';
import EmptyState from '@components/States/EmptyState';
import ErrorState from '@components/States/ErrorState';
import Skeleton from '@components/States/Skeleton';
import {EXPIRED_DAY_COUNT} from '@domain/expiryWindows';
import {useLookup} from '@providers/LookupProvider';
import {listUncertifiedGroups} from '@sync/queries/uncertifiedAssets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import CertificateGroupRow from './CertificateGroupRow';
import ExpiryTiles from './ExpiryTiles';
import ExpiryWindowCard from './ExpiryWindowCard';
import {ROWS_PER_PAGE} from './ShowMoreRow';

// The server's limit. The shared list has every row.
const MAX_GROUP_COUNT = 640;

const renderGroups = groups =>
  groups.map(group => (
    <CertificateGroupRow
      key={`${group.certificateTypeId}:${group.assetIds[0]}`}
      group={group}
    />
  ));

const CertificateExpiries = ({siteId, onSiteChange}) => {
  const {t} = useTranslation();
  const hasSeveralSites = useLookup('site').list.length > 1;
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const {data, error, isFetching, refetch} = useGetCertificateExpiriesQuery({
    siteId,
    limit,
  });
  const uncertifiedGroups = useLocalQuery(listUncertifiedGroups, siteId) ?? [];
  const usedWindows = data?.windows.filter(({count}) => count > 0) ?? [];
  const showMore = () => setLimit(Math.min(2 * limit, MAX_GROUP_COUNT));
  const canShowMore = limit < MAX_GROUP_COUNT;

  return (
    <ScrollContent onRefresh={refetch}>
      {hasSeveralSites && (
        <SiteFilterChip siteId={siteId} onChange={onSiteChange} />
      )}
      {error && !isFetching && <ErrorState error={error} onRetry={refetch} />}
      {!data && isFetching && <Skeleton />}
      {data && <ExpiryTiles windows={data.windows} />}
      {uncertifiedGroups.length > 0 && (
        <ExpiryWindowCard
          title={t('expiries.certificate.missing')}
          reportType="certificates-due"
          maxDayCount={EXPIRED_DAY_COUNT}
          siteId={siteId}
          onShowMore={
            uncertifiedGroups.length > limit && canShowMore && showMore
          }>
          {renderGroups(uncertifiedGroups.slice(0, limit))}
        </ExpiryWindowCard>
      )}
      {usedWindows.map(({maxDayCount, groups, hasMore}) => (
        <ExpiryWindowCard
          key={maxDayCount}
          reportType="certificates-due"
          maxDayCount={maxDayCount}
          siteId={siteId}
          onShowMore={hasMore && canShowMore && showMore}>
          {renderGroups(groups)}
        </ExpiryWindowCard>
      ))}
      {data && usedWindows.length === 0 && uncertifiedGroups.length === 0 && (
        <EmptyState
          icon="file-certificate-outline"
          title={t('expiries.certificate.emptyTitle')}
          message={t('expiries.certificate.emptyMessage')}
        />
      )}
    </ScrollContent>
  );
};

export default CertificateExpiries;
