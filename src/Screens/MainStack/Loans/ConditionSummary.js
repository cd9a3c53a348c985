import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import {
  describeCondition,
  describeMissingSuggestion,
} from '@components/Condition/conditionScores';
import PhotoViewer from '@components/Media/PhotoViewer';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {joinDetails} from '@utils/text';
import {EvidenceColumn} from './EvidenceColumns';

/** The photo and score of one handover or return. */
const ConditionSummary = ({
  label,
  condition: {photoKeys, score, aiScore, refusalReason},
  isWorse = false,
  showsAiScore = false,
  children,
}) => {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const photoCount = photoKeys.length;
  return (
    <EvidenceColumn>
      <Touchable
        aria-label={`${t('photos.label')}: ${label}`}
        disabled={photoCount === 0}
        onPress={() => setOpenIndex(0)}>
        <StoredImage
          mediaKey={photoKeys[0]}
          resolution="full"
          style={styles.photo}
        />
      </Touchable>
      <View>
        <AppText variant="secondary">
          {joinDetails(
            label,
            photoCount > 1 && t('loans.photoCount', {count: photoCount}),
          )}
        </AppText>
        <AppText variant="label" color={isWorse ? 'danger' : undefined}>
          {score ? describeCondition(score) : t('loanReturn.notScored')}
        </AppText>
        {showsAiScore && (
          <AppText variant="secondary">
            {aiScore
              ? t('loanRecord.aiScore', {score: aiScore})
              : describeMissingSuggestion(refusalReason)}
          </AppText>
        )}
      </View>
      {children}
      {openIndex !== null && (
        <PhotoViewer
          mediaKeys={photoKeys}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </EvidenceColumn>
  );
};

export default ConditionSummary;

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 4 / 3},
});
