import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import {describeCondition} from '@components/Condition/conditionScores';
import PhotoViewer from '@components/Media/PhotoViewer';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {joinDetails} from '@utils/text';

/** Lays out `ConditionSummary` children side by side. */
export const ConditionComparison = ({children}) => (
  <View style={styles.row}>{children}</View>
);

/** The photo and score of one handover or return. `placeholder` replaces a null score. */
const ConditionSummary = ({
  label,
  condition: {photoKeys, score},
  isWorse = false,
  placeholder,
  children,
}) => {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const photoCount = photoKeys.length;
  return (
    <View style={styles.column}>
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
          {score
            ? describeCondition(score)
            : (placeholder ?? t('loanReturn.notScored'))}
        </AppText>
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
    </View>
  );
};

export default ConditionSummary;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  column: {flexBasis: '40%', flexGrow: 1, gap: 6, maxWidth: 420},
  photo: {width: '100%', aspectRatio: 4 / 3},
});
