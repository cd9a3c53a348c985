import {useTranslation} from 'react-i18next';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import RecordCard from '@components/Cards/RecordCard';
import Icon from '@components/Icons/Icon';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';

const CandidateOption = ({candidate, isSelected, onSelect}) => {
  const {asset, confidence} = candidate;
  const {t} = useTranslation();
  const {readiness} = useRestrictions(asset);
  const site = useLookup('site').byId[asset.siteId];

  return (
    <RecordCard
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      isDanger={readiness === 'blocked'}
      leading={<AssetThumbnail asset={asset} />}
      title={asset.name}
      subtitle={joinDetails(asset.assetTag, site?.name)}
      badges={<ReadinessBadge asset={asset} />}
      trailing={
        <>
          <AppText variant="cardTitle" maxFontSizeMultiplier={1.25}>
            {t('identify.confidence', {
              percentage: Math.round(confidence * 100),
            })}
          </AppText>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'link' : 'secondaryText'}
          />
        </>
      }
      onPress={() => onSelect(asset.id)}
    />
  );
};

export default CandidateOption;
