import {useTranslation} from 'react-i18next';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {useLookup} from '@providers/LookupProvider';
import {joinDetails} from '@utils/text';
import {useAlternativeAssets} from './useAlternativeAssets';

const getStatusKey = ({alternatives, error}) => {
  if (alternatives) {
    return alternatives.length === 0 ? 'none' : undefined;
  }
  return error ? 'unavailable' : 'loading';
};

/**
 * Offers free assets in place of `asset`, which must have a category.
 * @param {{startAt?: string, dueAt: string}} props.period starts now if it has no `startAt`
 * @param {(assetId: string) => void} props.onSelect
 */
const AlternativeAssetsCard = ({asset, period, excludedIds, onSelect}) => {
  const {t} = useTranslation();
  const sitesById = useLookup('site').byId;
  const result = useAlternativeAssets(asset, {period, excludedIds});
  const statusKey = getStatusKey(result);

  return (
    <SectionCard title={t('alternatives.title', {tag: asset.assetTag})}>
      {result.alternatives?.map(alternative => (
        <ListRow
          key={alternative.id}
          leading={<AssetThumbnail asset={alternative} />}
          title={alternative.name}
          subtitle={joinDetails(
            alternative.assetTag,
            sitesById[alternative.siteId]?.name,
          )}
          badge={<ReadinessBadge asset={alternative} />}
          trailing={
            <LinkButton
              label={t('alternatives.swap')}
              aria-label={t('alternatives.swapFor', {
                tag: alternative.assetTag,
              })}
              onPress={() => onSelect(alternative.id)}
            />
          }
        />
      ))}
      {statusKey && (
        <TextRow
          text={t(`alternatives.${statusKey}`, {category: asset.category})}
        />
      )}
    </SectionCard>
  );
};

export default AlternativeAssetsCard;
