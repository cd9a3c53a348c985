import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAuditEntriesInfiniteQuery} from '@api/auditApi';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useServerList} from '@utils/Hooks/useLists';
import {useSheet} from '@utils/Hooks/useSheet';
import AuditEntryListItem from './AuditEntryListItem';
import AuditEntrySheet from './AuditEntrySheet';

/** @param props.params the query parameters of `GET /audit-entries` */
const AuditEntryList = ({params, header, emptyMessage}) => {
  const {t} = useTranslation();
  const list = useServerList(useListAuditEntriesInfiniteQuery(params));
  const sheet = useSheet();
  const [selectedEntry, setSelectedEntry] = useState(null);

  const openEntry = entry => {
    setSelectedEntry(entry);
    sheet.openSheet();
  };

  return (
    <>
      <PagedList
        list={list}
        header={header}
        emptyState={
          <EmptyState
            icon="history"
            title={t('audit.none')}
            message={emptyMessage}
          />
        }
        renderItem={entry => (
          <AuditEntryListItem entry={entry} onPress={() => openEntry(entry)} />
        )}
      />
      {selectedEntry && (
        <AuditEntrySheet
          {...sheet.props}
          entry={selectedEntry}
          openRecordId={params.assetId}
        />
      )}
    </>
  );
};

export default AuditEntryList;
