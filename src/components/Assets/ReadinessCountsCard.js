import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import CountRow from '@components/Cards/CountRow';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {READINESS_VALUES} from '@domain/restrictions';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useAssetCount} from './useAssets';

const ReadinessCountRow = ({readiness, siteId}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const filters = {readiness, siteId};
  const count = useAssetCount(filters);
  return (
    <CountRow
      {...READINESS_STYLES[readiness]}
      title={t(`readiness.${readiness}`)}
      count={count}
      onPress={() => openRoute(ROUTES.ASSETS, {filters})}
    />
  );
};

/** Counts the unarchived assets of the organisation, or of `siteId`. Each row opens their list. */
const ReadinessCountsCard = ({title, siteId}) => (
  <SectionCard title={title}>
    {READINESS_VALUES.map(readiness => (
      <ReadinessCountRow
        key={readiness}
        readiness={readiness}
        siteId={siteId}
      />
    ))}
  </SectionCard>
);

export default ReadinessCountsCard;
