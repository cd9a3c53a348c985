import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import LinkButton from '@components/Buttons/LinkButton';
import DetailRow from '@components/Cards/DetailRow';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {formatDate, formatDateTime} from '@utils/dates';
import {formatPeriodDate} from '@utils/periods';

const BADGES_BY_STATUS = {
  active: {fill: 'success', icon: 'check'},
  expired: {fill: 'overdue', icon: 'clock-alert-outline'},
  revoked: {fill: 'neutral', icon: 'cancel'},
};

/** @param {import('@api/apiKeysApi').ApiKey} props.apiKey */
const ApiKeyCard = ({apiKey, onRevoke}) => {
  const {t} = useTranslation();
  const users = useLookup('user').byId;
  const {name, prefix, status, expiresOn, lastUsedAt, revokedAt} = apiKey;
  const describeEvent = (instant, userId) =>
    t(userId ? 'apiKeys.eventByUser' : 'apiKeys.revokedWithCreator', {
      date: formatDate(instant),
      name: users[userId]?.name,
    });

  return (
    <SectionCard>
      <ListRow
        leading={<IconCircle icon="key-outline" />}
        title={name}
        subtitle={t('apiKeys.prefix', {prefix})}
        badge={
          <StatusBadge
            {...BADGES_BY_STATUS[status]}
            label={t(`apiKeys.statuses.${status}`)}
          />
        }
      />
      <DetailRow
        label={t('apiKeys.lastUse')}
        value={lastUsedAt ? formatDateTime(lastUsedAt) : t('apiKeys.neverUsed')}
      />
      <DetailRow
        label={t('apiKeys.created')}
        value={describeEvent(apiKey.createdAt, apiKey.createdById)}
      />
      {revokedAt ? (
        <DetailRow
          label={t('apiKeys.revokedOn')}
          value={describeEvent(revokedAt, apiKey.revokedById)}
        />
      ) : (
        <DetailRow
          label={t('apiKeys.expiresOn')}
          value={
            expiresOn ? formatPeriodDate(expiresOn) : t('apiKeys.noExpiry')
          }
        />
      )}
      {status === 'active' && (
        <LinkButton
          color="danger"
          label={t('apiKeys.revoke')}
          aria-label={t('apiKeys.revokeLabel', {name})}
          onPress={onRevoke}
        />
      )}
    </SectionCard>
  );
};

export default ApiKeyCard;
