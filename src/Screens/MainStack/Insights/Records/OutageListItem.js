import moment from 'moment';
import AssetReadinessRow from '@components/Assets/AssetReadinessRow';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {formatAmount, formatDuration} from '../formatMetrics';

/** @param {import('@api/insightsApi').Schemas['AssetOutages']} props.asset */
const OutageListItem = ({asset: {id, outages}}) => {
  const timeZone = useSiteTimeZone(useLocalRecord('asset', id)?.siteId);
  return (
    <SectionCard>
      <AssetReadinessRow
        assetId={id}
        note={formatAmount('analytics.downtime.outages', outages.length)}
      />
      {outages.map(({startedAt, endedAt}) => (
        <DetailRow
          key={startedAt}
          label={formatDateTime(startedAt, timeZone)}
          value={formatDuration(moment(endedAt).diff(startedAt, 'hours', true))}
        />
      ))}
    </SectionCard>
  );
};

export default OutageListItem;
