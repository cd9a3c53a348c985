import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import RecordCard from '@components/Cards/RecordCard';
import Icon from '@components/Icons/Icon';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import {getConfidenceLevel} from './candidates';

const MAX_CONFIDENCE_FONT_SCALE = 1.25;
/** The subtitle names the site, so `isAtUserSite` needs no note. */
const NOTED_RELATIONS = ['isOnLoanToUser', 'isAssignedToUser'];

const CandidateOption = ({candidate, isSelected, onSelect}) => {
  const {asset, confidence} = candidate;
  const {t} = useTranslation();
  const {readiness} = useRestrictions(asset);
  const site = useLookup('site').byId[asset.siteId];
  const relation = NOTED_RELATIONS.find(name => candidate[name]);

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
      note={relation && t(`identify.relations.${relation}`)}
      trailing={
        <>
          <View style={styles.confidence}>
            <AppText
              variant="cardTitle"
              maxFontSizeMultiplier={MAX_CONFIDENCE_FONT_SCALE}>
              {t('identify.confidence', {
                percentage: Math.round(confidence * 100),
              })}
            </AppText>
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={MAX_CONFIDENCE_FONT_SCALE}>
              {t(`identify.confidenceLevels.${getConfidenceLevel(candidate)}`)}
            </AppText>
          </View>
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

const styles = StyleSheet.create({confidence: {alignItems: 'flex-end'}});
