import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import LinkButton from '@components/Buttons/LinkButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useScrollProps} from '@components/Layout/useScrollProps';
import {GAP} from '@constants/sizing';
import {joinDetails} from '@utils/text';
import {listAnsweredItems} from '@domain/inspectionRules';
import {canReportMissing} from '@domain/missingReport';
import ChecklistItemCard from './ChecklistItemCard';
import ChecklistNotices from './ChecklistNotices';
import {
  applyAnswerChanges,
  getDraftProgress,
  isAnswerComplete,
} from '@domain/inspectionDraft';
import ConditionSection from './ConditionSection';
import GeofenceCard from './GeofenceCard';

/** @param {?{field: 'score' | 'locationReason'}} props.validationError */
const ChecklistScreen = ({
  asset,
  site,
  draft,
  geofence,
  isResumed,
  isSubmitting,
  validationError,
  onSubmit,
  onReportMissing,
}) => {
  const {t} = useTranslation();
  const scrollProps = useScrollProps({});
  const listRef = useRef(null);
  const [highlightedItemId, setHighlightedItemId] = useState(null);
  const answeredItems = listAnsweredItems(draft);
  const {answeredCount, itemCount} = getDraftProgress(draft);
  const isComplete = answeredCount === itemCount;

  const {updateAnswers} = geofence;
  const saveAnswer = useCallback(
    (itemId, changes) =>
      updateAnswers(({answersByItemId}) => ({
        answersByItemId: applyAnswerChanges(answersByItemId, itemId, changes),
      })),
    [updateAnswers],
  );

  useEffect(() => {
    if (validationError?.field === 'score') {
      // The list's own `scrollToEnd` uses the footer's height from before its error was added.
      listRef.current.getNativeScrollRef().scrollToEnd();
    } else if (validationError) {
      listRef.current.scrollToOffset({offset: 0});
    }
  }, [validationError]);

  const showFirstIncompleteItem = () => {
    const index = answeredItems.findIndex(
      answeredItem => !isAnswerComplete(answeredItem),
    );
    setHighlightedItemId(answeredItems[index].item.id);
    listRef.current.scrollToIndex({index, viewOffset: GAP});
  };

  const submitOrShowNextItem = () => {
    Keyboard.dismiss();
    if (isComplete) {
      onSubmit();
    } else {
      showFirstIncompleteItem();
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={asset.name}
          subtitle={joinDetails(
            asset.assetTag,
            draft.checklist.name,
            t('runInspection.progress', {answeredCount, itemCount}),
          )}
          progress={answeredCount / itemCount}
        />
      }
      footer={
        <ActionButton
          label={t(
            isComplete ? 'runInspection.submit' : 'runInspection.nextItem',
          )}
          isLoading={isSubmitting}
          onPress={submitOrShowNextItem}
        />
      }>
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={answeredItems}
        keyExtractor={({item}) => item.id}
        initialNumToRender={12}
        onScrollToIndexFailed={({index, averageItemLength}) =>
          listRef.current.scrollToOffset({
            offset: index * (averageItemLength + GAP),
          })
        }
        ListHeaderComponentStyle={styles.cards}
        ListHeaderComponent={
          <>
            <ChecklistNotices
              asset={asset}
              isResumed={isResumed}
              draft={draft}
              timeZone={site.timeZone}
            />
            <GeofenceCard
              site={site}
              geofence={geofence}
              showsErrors={validationError?.field === 'locationReason'}
            />
            {canReportMissing(asset) && (
              <LinkButton
                label={t('missing.action')}
                style={styles.missingLink}
                onPress={onReportMissing}
              />
            )}
          </>
        }
        ListFooterComponentStyle={styles.cards}
        ListFooterComponent={
          isComplete || draft.condition.score !== null ? (
            <ConditionSection
              asset={asset}
              site={site}
              draft={draft}
              geofence={geofence}
              showsErrors={validationError?.field === 'score'}
            />
          ) : null
        }
        renderItem={({item: {item, answer}, index}) => (
          <ChecklistItemCard
            item={item}
            number={index + 1}
            answer={answer}
            lastReading={asset.meterReading}
            showsErrors={item.id === highlightedItemId}
            onAnswer={saveAnswer}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default ChecklistScreen;

const styles = StyleSheet.create({
  cards: {gap: GAP},
  // Its touch target already provides the space around it.
  missingLink: {marginVertical: -GAP},
});
