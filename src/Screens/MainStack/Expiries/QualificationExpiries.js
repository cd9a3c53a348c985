import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import ScrollContent from '@components/Layout/ScrollContent';
import QualificationRow from '@components/Qualifications/QualificationRow';
import EmptyState from '@components/States/EmptyState';
import FirstSyncGate from '@components/States/FirstSyncGate';
import NoResults from '@components/States/NoResults';
import SearchField from '@components/TextInput/SearchField';
import {findExpiryWindow, WINDOW_DAY_COUNTS} from '@domain/expiryWindows';
import {listCurrentQualifications} from '@domain/qualifications';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {searchRecords} from '@utils/searchRecords';
import ExpiryTiles from './ExpiryTiles';
import ExpiryWindowCard from './ExpiryWindowCard';
import ShowMoreRow, {ROWS_PER_PAGE} from './ShowMoreRow';

const SEARCH_FIELDS = ['holderName', 'typeName', 'reference'];

/** Returns the current qualifications of active users, each with its names and its window. */
const useCurrentQualifications = () => {
  const qualifications = useLookup('qualification').list;
  const usersById = useLookup('user').byId;
  const typesById = useLookup('qualificationType').byId;
  const today = useSiteDate();
  return useMemo(
    () =>
      listCurrentQualifications(qualifications)
        .filter(row => usersById[row.userId]?.active)
        .map(row => ({
          ...row,
          holderName: usersById[row.userId].name,
          typeName: typesById[row.qualificationTypeId]?.name,
          maxDayCount: findExpiryWindow(row.expiresOn, today),
        })),
    [qualifications, today, typesById, usersById],
  );
};

const QualificationExpiries = () => {
  const {t} = useTranslation();
  const {synchroniseNow} = useSyncEngine();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const qualifications = useCurrentQualifications();
  if (qualifications.length === 0) {
    return (
      <ScrollContent onRefresh={synchroniseNow}>
        <FirstSyncGate>
          <EmptyState
            icon="card-account-details-outline"
            title={t('expiries.qualification.emptyTitle')}
            message={t('expiries.qualification.emptyMessage')}
          />
        </FirstSyncGate>
      </ScrollContent>
    );
  }

  const matches = searchRecords(qualifications, search, SEARCH_FIELDS);
  const windows = WINDOW_DAY_COUNTS.map(maxDayCount => {
    const rows = matches.filter(row => row.maxDayCount === maxDayCount);
    return {maxDayCount, rows, count: rows.length};
  });
  const laterRows = matches.filter(row => row.maxDayCount === undefined);
  const showMore = () => setLimit(2 * limit);
  const renderRows = rows =>
    rows
      .slice(0, limit)
      .map(row => (
        <QualificationRow key={row.id} qualification={row} isHolderShown />
      ));

  return (
    <ScrollContent onRefresh={synchroniseNow}>
      <ExpiryTiles windows={windows} />
      <SearchField
        label={t('expiries.qualification.search')}
        value={search}
        onChangeText={setSearch}
      />
      {windows
        .filter(({count}) => count > 0)
        .map(({maxDayCount, rows}) => (
          <ExpiryWindowCard
            key={maxDayCount}
            reportType="qualifications-due"
            maxDayCount={maxDayCount}
            onShowMore={rows.length > limit && showMore}>
            {renderRows(rows)}
          </ExpiryWindowCard>
        ))}
      {laterRows.length > 0 && (
        <SectionCard title={t('expiries.qualification.later')}>
          {renderRows(laterRows)}
          {laterRows.length > limit && <ShowMoreRow onPress={showMore} />}
        </SectionCard>
      )}
      {matches.length === 0 && <NoResults onClear={() => setSearch('')} />}
    </ScrollContent>
  );
};

export default QualificationExpiries;
