import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import Banner from '@components/Banners/Banner';
import {useScrollProps} from '@components/Layout/useScrollProps';
import ChecklistItemCard from '@screens/MainStack/Inspections/ChecklistItemCard';
import {applyAnswerChanges} from '@domain/inspectionDraft';
import {EMPTY_ANSWER} from '@domain/inspectionRules';
import NoTemplateItems from './NoTemplateItems';

const TemplatePreview = ({template: {items}}) => {
  const {t} = useTranslation();
  const scrollProps = useScrollProps({});
  const [answersByItemId, setAnswersByItemId] = useState({});
  const changeAnswer = useCallback(
    (itemId, changes) =>
      setAnswersByItemId(answers =>
        applyAnswerChanges(answers, itemId, changes),
      ),
    [],
  );
  return (
    <FlatList
      {...scrollProps}
      data={items}
      ListHeaderComponent={
        <Banner icon="eye-outline" message={t('templateDetail.previewHint')} />
      }
      ListEmptyComponent={<NoTemplateItems />}
      renderItem={({item, index}) => (
        <ChecklistItemCard
          item={item}
          number={index + 1}
          answer={answersByItemId[item.id] ?? EMPTY_ANSWER}
          onAnswer={changeAnswer}
        />
      )}
    />
  );
};

export default TemplatePreview;
