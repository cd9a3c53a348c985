import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {joinDetails, joinLines} from '@utils/text';

/** The fields that the summary and the requirements leave out. Blank ones are omitted. */
const AssetDetailsCard = ({asset}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[asset.siteId];
  const team = useLookup('team').byId[asset.responsibleTeamId];
  const formatPlacement = usePlacementFormatter();
  // An asset that an earlier version of the app pulled lacks these until the next pull.
  const {barcodes = [], customFields = [], lastSeen} = asset;
  const rows = [
    {label: t('assetFields.category'), value: asset.category},
    {label: t('assetFields.make'), value: asset.make},
    {label: t('assetFields.model'), value: asset.model},
    {label: t('assetFields.site'), value: site?.name},
    {label: t('assetFields.location'), value: asset.location},
    {
      label: t('lastSeen.label'),
      value:
        lastSeen &&
        joinLines(
          formatDateTime(lastSeen.seenAt, site?.timeZone),
          joinDetails(
            t(`lastSeen.sources.${lastSeen.seenIn}`),
            formatPlacement(lastSeen),
          ),
        ),
    },
    {label: t('assetFields.team'), value: team?.name},
    {
      label: t('assetFields.barcodes', {count: barcodes.length}),
      value: barcodes.join('\n'),
    },
    ...customFields,
  ];
  return (
    <SectionCard title={t('assetDetail.details')}>
      {rows
        .filter(row => row.value)
        .map((row, index) => (
          <DetailRow key={index} {...row} />
        ))}
    </SectionCard>
  );
};

export default AssetDetailsCard;
