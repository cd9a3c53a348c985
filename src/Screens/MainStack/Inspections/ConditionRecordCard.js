import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {
  describeCondition,
  describeMissingSuggestion,
} from '@components/Condition/conditionScores';
import PhotoGrid from '@components/Media/PhotoGrid';
import {GAP} from '@constants/sizing';

/** The condition that an inspection recorded, with the AI's suggestion and the photos behind it. */
const ConditionRecordCard = ({inspection: {aiCondition, photoKeys}}) => {
  const {t} = useTranslation();
  const {score, aiScore, notes, refusalReason} = aiCondition;
  return (
    <SectionCard
      title={t('condition.label')}
      caption={describeCondition(score)}>
      <DetailRow
        label={t('condition.aiSuggestion')}
        value={
          aiScore
            ? describeCondition(aiScore)
            : describeMissingSuggestion(refusalReason)
        }
      />
      {Boolean(aiScore && notes) && <TextRow text={notes} />}
      {photoKeys.length > 0 && (
        <View style={styles.photos}>
          <PhotoGrid mediaKeys={photoKeys} />
        </View>
      )}
    </SectionCard>
  );
};

export default ConditionRecordCard;

const styles = StyleSheet.create({photos: {paddingVertical: GAP}});
