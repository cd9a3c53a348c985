import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import IconCircle from '@components/Icons/IconCircle';
import ProgressBar from '@components/States/ProgressBar';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {describeError} from '@utils/describeError';
import {useSheet} from '@utils/Hooks/useSheet';
import PrintedHeadSheet from './PrintedHeadSheet';
import {useVerification} from './useVerification';
import VerificationResult from './VerificationResult';
import {getProgress, isComplete} from './verifyInSteps';

const VerificationCard = () => {
  const {t} = useTranslation();
  const printedHeadSheet = useSheet();
  const {startVerification, resumeVerification, isVerifying, result, error} =
    useVerification();
  const progress = getProgress(result);
  const progressLabel = t('verification.progress', {
    percentage: Math.floor(100 * progress),
  });

  return (
    <Card>
      {isComplete(result) && <VerificationResult result={result} />}
      {error && (
        <Banner
          isAnnounced
          tone="warning"
          title={t('verification.interrupted')}
          message={describeError(error)}
          action={{
            label: t('verification.resume'),
            onPress: resumeVerification,
          }}
        />
      )}
      {!isComplete(result) && !error && (
        <View style={styles.introduction}>
          <IconCircle icon="shield-search" fill="purple" />
          <AppText variant="secondary" style={styles.text}>
            {isVerifying ? progressLabel : t('verification.introduction')}
          </AppText>
        </View>
      )}
      {isVerifying && <ProgressBar fraction={progress} label={progressLabel} />}
      <View style={styles.actions}>
        <ActionButton
          variant="secondary"
          label={t('verification.checkPdf')}
          disabledReason={isVerifying && progressLabel}
          style={styles.action}
          onPress={printedHeadSheet.openSheet}
        />
        <ActionButton
          label={t('verification.verify')}
          isLoading={isVerifying}
          style={styles.action}
          onPress={() => startVerification()}
        />
      </View>
      <PrintedHeadSheet
        {...printedHeadSheet.props}
        onSubmit={startVerification}
      />
    </Card>
  );
};

export default VerificationCard;

const styles = StyleSheet.create({
  introduction: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  text: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1},
});
