import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';

/** The fields that the summary and the requirements leave out. Blank ones are omitted. */
const AssetDetailsCard = ({asset}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[asset.siteId];
  const team = useLookup('team').byId[asset.responsibleTeamId];
  // An asset that an earlier version of the app pulled lacks both until the next pull.
  const {barcodes = [], customFields = []} = asset;
  const rows = [
    {label: t('assetFields.category'), value: asset.category},
    {label: t('assetFields.make'), value: asset.make},
    {label: t('assetFields.model'), value: asset.model},
    {label: t('assetFields.site'), value: site?.name},
    {label: t('assetFields.location'), value: asset.location},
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
