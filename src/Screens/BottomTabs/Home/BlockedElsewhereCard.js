import {useTranslation} from 'react-i18next';
import AssetReadinessRow from '@components/Assets/AssetReadinessRow';
import SectionCard from '@components/Cards/SectionCard';
import {useCurrentUser} from '@providers/AccountContext';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import {listOwnBlockedAssets} from '@sync/queries/ownBlockedAssets';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** The blocked assets that concern the user, and that filtering Home by `siteId` would hide. */
const BlockedElsewhereCard = ({siteId}) => {
  const {t} = useTranslation();
  const rows = useLocalQuery(listOwnBlockedAssets, {
    ...buildAssigneeFilter(useCurrentUser()),
    excludedSiteId: siteId,
    nowMs: useCurrentMinute(),
  });
  return rows?.length > 0 ? (
    <SectionCard title={t('home.blockedElsewhere.title')}>
      {rows.map(({assetId, relation}) => (
        <AssetReadinessRow
          key={assetId}
          assetId={assetId}
          note={t(`home.blockedElsewhere.${relation}`)}
        />
      ))}
    </SectionCard>
  ) : null;
};

export default BlockedElsewhereCard;
