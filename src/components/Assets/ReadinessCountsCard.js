import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import CountRow from '@components/Cards/CountRow';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {READINESS_VALUES} from '@domain/restrictions';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {countAssetsByReadiness} from '@sync/queries/assets';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Counts the unarchived assets of the organisation, or of `siteId`. Each row opens their list. */
const ReadinessCountsCard = ({title, siteId}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const counts = useLocalQuery(countAssetsByReadiness, {
    siteId,
    nowMs: useCurrentMinute(),
  });
  return (
    <SectionCard title={title}>
      {READINESS_VALUES.map(readiness => (
        <CountRow
          key={readiness}
          {...READINESS_STYLES[readiness]}
          title={t(`readiness.${readiness}`)}
          count={counts?.[readiness]}
          onPress={() =>
            openRoute(ROUTES.ASSETS, {filters: {readiness, siteId}})
          }
        />
      ))}
    </SectionCard>
  );
};

export default ReadinessCountsCard;
