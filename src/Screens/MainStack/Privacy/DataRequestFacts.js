import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';

const TEXT_FIELDS = ['note', 'decisionReason'];

const DataRequestFacts = ({request}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const {userId, requestedAt, dueAt, recordedById, decidedById} = request;

  return (
    <>
      <SectionCard>
        <DetailRow
          label={t('dataRequest.requestedAt')}
          value={formatDate(requestedAt)}
        />
        <DetailRow label={t('dataRequest.dueAt')} value={formatDate(dueAt)} />
        {recordedById !== userId && (
          <DetailRow
            label={t('dataRequest.recordedBy')}
            value={usersById[recordedById]?.name}
          />
        )}
        {decidedById && (
          <DetailRow
            label={t('dataRequest.decidedBy')}
            value={usersById[decidedById]?.name}
          />
        )}
      </SectionCard>
      {TEXT_FIELDS.filter(field => request[field]).map(field => (
        <SectionCard key={field} title={t(`dataRequest.${field}`)}>
          <TextRow text={request[field]} variant="body" />
        </SectionCard>
      ))}
    </>
  );
};

export default DataRequestFacts;
