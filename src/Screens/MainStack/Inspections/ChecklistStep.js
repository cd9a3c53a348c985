import {useCallback, useRef, useState} from 'react';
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
import GeofenceCard from './GeofenceCard';

const ChecklistStep = ({
  asset,
  site,
  draft,
  geofence,
  isResumed,
  onContinue,
  onReportMissing,
}) => {
  const {t} = useTranslation();
  const scrollProps = useScrollProps({});
  const listRef = useRef(null);
  const [highlightedItemId, setHighlightedItemId] = useState(null);
  const [showsLocationError, setShowsLocationError] = useState(false);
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

  const showFirstIncompleteItem = () => {
    const index = answeredItems.findIndex(
      answeredItem => !isAnswerComplete(answeredItem),
    );
    setHighlightedItemId(answeredItems[index].item.id);
    listRef.current.scrollToIndex({index, viewOffset: GAP});
  };

  const advanceStep = () => {
    Keyboard.dismiss();
    if (!isComplete) {
      showFirstIncompleteItem();
    } else if (geofence.isComplete || geofence.outcome === 'locating') {
      onContinue();
    } else {
      setShowsLocationError(true);
      listRef.current.scrollToOffset({offset: 0});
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
          label={t(isComplete ? 'common.continue' : 'runInspection.nextItem')}
          onPress={advanceStep}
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
        ListHeaderComponentStyle={styles.header}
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
              showsErrors={showsLocationError}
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

export default ChecklistStep;

const styles = StyleSheet.create({
  header: {gap: GAP},
  // Its touch target already provides the space around it.
  missingLink: {marginVertical: -GAP},
});
