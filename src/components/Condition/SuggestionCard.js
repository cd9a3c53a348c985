import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {CONTROL_RADIUS, GAP} from '@constants/sizing';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {describeCondition} from './conditionScores';
import SuspectRegionPhoto from './SuspectRegionPhoto';

// The height of a typical suggestion, so that the scores below do not move under a finger when it arrives.
const MIN_HEIGHT = 188;

const getAdviceKey = ({score, aiScore}) => {
  if (score === null) {
    return 'chooseScore';
  }
  return score === aiScore ? 'advisory' : 'overridden';
};

const SuggestionCard = ({condition, isPending}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(buildStyles);
  const {title, body, advice} = isPending
    ? {
        title: t('condition.assessment.pendingTitle'),
        body: t('condition.assessment.pending'),
        advice: t('condition.assessment.pendingAdvice'),
      }
    : {
        title: describeCondition(condition.aiScore),
        body: condition.notes,
        advice: t(`condition.assessment.${getAdviceKey(condition)}`, {
          score: condition.score,
        }),
      };
  useAnnouncement(!isPending && title);

  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon="creation-outline" fill="primary" size={38} />
        <View style={styles.headings}>
          <AppText variant="secondary">{t('condition.aiSuggestion')}</AppText>
          <AppText variant="cardTitle">{title}</AppText>
        </View>
        {isPending && <ActivityIndicator aria-hidden color={colors.link} />}
      </View>
      <AppText variant="secondary" color="text" style={styles.body}>
        {body}
      </AppText>
      {condition.suspectRegions?.map(region => (
        <SuspectRegionPhoto
          key={region.photoIndex}
          photoKeys={condition.photoKeys}
          region={region}
        />
      ))}
      <AppText variant="emphasis">{advice}</AppText>
    </View>
  );
};

export default SuggestionCard;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      minHeight: MIN_HEIGHT,
      gap: 8,
      padding: GAP,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.tint,
    },
    header: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    headings: {flex: 1},
    body: {flexGrow: 1},
  });
