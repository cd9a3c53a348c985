import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useScrollProps} from '@components/Layout/useScrollProps';
import {GAP} from '@constants/sizing';
import {joinDetails} from '@utils/text';
import ChecklistItemCard from './ChecklistItemCard';
import {
  EMPTY_ANSWER,
  listAnsweredItems,
  listMissingFields,
} from './inspectionDraft';
import SiteCheckCard from './SiteCheckCard';

const ChecklistStep = ({
  asset,
  site,
  draft,
  updateDraft,
  siteCheck,
  notice,
  onContinue,
}) => {
  const {t} = useTranslation();
  const scrollProps = useScrollProps({});
  const listRef = useRef(null);
  const [highlightedItemId, setHighlightedItemId] = useState(null);
  const [showsLocationError, setShowsLocationError] = useState(false);
  const answeredItems = listAnsweredItems(draft);
  const incompleteItems = answeredItems.filter(
    ({item, answer}) => listMissingFields(item, answer).length > 0,
  );
  const answeredCount = answeredItems.length - incompleteItems.length;
  const [nextIncomplete] = incompleteItems;

  const saveAnswer = useCallback(
    (itemId, changes) =>
      updateDraft(({answersByItemId}) => ({
        answersByItemId: {
          ...answersByItemId,
          [itemId]: {...EMPTY_ANSWER, ...answersByItemId[itemId], ...changes},
        },
      })),
    [updateDraft],
  );

  const advanceStep = () => {
    if (nextIncomplete) {
      setHighlightedItemId(nextIncomplete.item.id);
      listRef.current.scrollToIndex({
        index: answeredItems.indexOf(nextIncomplete),
        viewOffset: GAP,
      });
    } else if (siteCheck.isComplete) {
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
            draft.checklist.name,
            t('runInspection.progress', {
              answeredCount,
              itemCount: answeredItems.length,
            }),
          )}
          progress={answeredCount / answeredItems.length}
        />
      }
      footer={
        <ActionButton
          label={t(
            nextIncomplete ? 'runInspection.nextItem' : 'common.continue',
          )}
          isLoading={!nextIncomplete && siteCheck.outcome === 'locating'}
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
        ListHeaderComponentStyle={{gap: GAP}}
        ListHeaderComponent={
          <>
            {notice}
            <SiteCheckCard
              site={site}
              siteCheck={siteCheck}
              showsErrors={showsLocationError}
              onReasonChange={locationReason =>
                updateDraft(() => ({locationReason}))
              }
            />
          </>
        }
        renderItem={({item: {item, answer}, index}) => (
          <ChecklistItemCard
            item={item}
            number={index + 1}
            answer={answer}
            showsErrors={item.id === highlightedItemId}
            onAnswer={saveAnswer}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default ChecklistStep;
