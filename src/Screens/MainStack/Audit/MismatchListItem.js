import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import IconCircle from '@components/Icons/IconCircle';
import {useRecordOpener} from '@navigations/RouteTableContext';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails, joinLines} from '@utils/text';
import {getEntityIcon} from './auditKinds';

const MismatchListItem = ({mismatch}) => {
  const {t} = useTranslation();
  const {entity, entityId, reason, assetId, recordedAt} = mismatch;
  const getRecordOpener = useRecordOpener();
  // A record without an asset, such as a user or a site, is identified by its own name.
  const subject = useLocalRecord(
    assetId ? 'asset' : entity,
    assetId ?? entityId,
  );
  const openRecord =
    reason === 'deleted' ? undefined : getRecordOpener(entity, entityId);
  const openAsset =
    assetId && subject ? getRecordOpener('asset', assetId) : undefined;
  const record = t([
    `verification.records.${entity}`,
    'verification.records.other',
  ]);

  return (
    <ListRow
      leading={<IconCircle icon={getEntityIcon(entity)} />}
      title={t(`verification.reasons.${reason}`, {record})}
      subtitle={joinLines(
        joinDetails(subject?.name, subject?.assetTag),
        recordedAt &&
          t('verification.recordedAt', {time: formatDateTime(recordedAt)}),
      )}
      onPress={openRecord ?? openAsset}
    />
  );
};

export default MismatchListItem;
