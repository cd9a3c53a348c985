import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import HeaderLink from '@components/Header/HeaderLink';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {endRound} from '@sync/rounds';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import OutcomeBanner from './OutcomeBanner';
import RoundScanner from './RoundScanner';
import RoundSummary from './RoundSummary';

/** @param props.round the result of `useRound` */
const OpenRound = ({round}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const {showSuccess} = useToast();
  const finishSheet = useSheet();
  const {pending, doneCount, totalCount} = round;
  const [lastInspection] = round.inspections;
  const isComplete = pending.length === 0;

  const [finishRound] = useAsyncAction(async () => {
    // Leaving first avoids a flash of the form, which replaces an ended round.
    navigation.goBack();
    await endRound(database);
    showSuccess(t('round.finished', {doneCount, totalCount}));
  });

  const outcomeBanner = lastInspection && (
    <OutcomeBanner key={lastInspection.id} inspectionId={lastInspection.id} />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={round.title}
          subtitle={round.subtitle}
          progress={isComplete ? 1 : doneCount / totalCount}
          actions={
            !isComplete && (
              <HeaderLink
                label={t('round.finish')}
                onPress={finishSheet.openSheet}
              />
            )
          }
        />
      }
      footer={
        isComplete && (
          <ActionButton label={t('round.finishRound')} onPress={finishRound} />
        )
      }>
      {isComplete ? (
        <RoundSummary round={round}>{outcomeBanner}</RoundSummary>
      ) : (
        <RoundScanner round={round} isPaused={finishSheet.props.isOpen}>
          {outcomeBanner}
        </RoundScanner>
      )}
      <ConfirmSheet
        {...finishSheet.props}
        title={t('round.finishTitle')}
        message={t('round.finishMessage', {count: pending.length})}
        confirmLabel={t('round.finishRound')}
        cancelLabel={t('round.keepGoing')}
        onConfirmed={finishRound}
      />
    </ScreenLayout>
  );
};

export default OpenRound;
