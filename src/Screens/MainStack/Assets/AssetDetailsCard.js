import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';

/** The fields of the asset form that the summary leaves out. */
const AssetDetailsCard = ({asset}) => {
  const {t} = useTranslation();
  const site = useLookup('site').byId[asset.siteId];
  const template = useLookup('template').byId[asset.templateId];
  const team = useLookup('team').byId[asset.responsibleTeamId];
  return (
    <SectionCard title={t('assetDetail.details')}>
      <DetailRow label={t('assetFields.site')} value={site?.name} />
      {asset.category !== '' && (
        <DetailRow label={t('assetFields.category')} value={asset.category} />
      )}
      <DetailRow label={t('assetFields.template')} value={template?.name} />
      <DetailRow
        label={t('assetFields.interval')}
        value={t('assetDetail.dayCount', {count: asset.intervalDays})}
      />
      {team && <DetailRow label={t('assetFields.team')} value={team.name} />}
    </SectionCard>
  );
};

export default AssetDetailsCard;
