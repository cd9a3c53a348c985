import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import CriticalBadge from '@components/Badges/CriticalBadge';
import Card from '@components/Cards/Card';
import PhotoField from '@components/Media/PhotoField';
import AppText from '@components/Text/AppText';
import TextField from '@components/TextInput/TextField';
import {isItemFailed} from '@domain/inspectionRules';
import AnswerInput from './AnswerInput';
import {
  isNoteRequired,
  isReadingConfirmed,
  listMissingFields,
} from '@domain/inspectionDraft';
import ItemHeading from './ItemHeading';

const getNoteLabelKey = (item, answer) => {
  if (isItemFailed(item, answer.value)) {
    return 'checklistItem.failureNote';
  }
  return isReadingConfirmed(answer)
    ? 'readingConfirmation.note'
    : 'checklistItem.notApplicableNote';
};

/** `onAnswer(itemId, changes)` must be stable, so that an answer re-renders only its own card. */
const ChecklistItemCard = ({
  item,
  number,
  answer,
  lastReading,
  showsErrors,
  onAnswer,
}) => {
  const {t} = useTranslation();
  const isFailed = isItemFailed(item, answer.value);
  const missingFields = showsErrors ? listMissingFields(item, answer) : [];
  const changeAnswer = changes => onAnswer(item.id, changes);

  return (
    <Card
      role="group"
      aria-label={t('checklistItem.number', {number})}
      isDanger={isFailed}>
      <ItemHeading badge={item.critical && <CriticalBadge />}>
        <AppText variant="cardTitle">{`${number}. ${item.label}`}</AppText>
      </ItemHeading>
      {Boolean(item.guidance) && (
        <AppText variant="secondary">{item.guidance}</AppText>
      )}
      <AnswerInput
        item={item}
        answer={answer}
        lastReading={lastReading}
        isMissing={missingFields.includes(
          item.type === 'photo' ? 'photoKeys' : 'value',
        )}
        onChange={changeAnswer}
      />
      {isNoteRequired(item, answer) && (
        <TextField
          label={t(getNoteLabelKey(item, answer))}
          isRequired
          multiline
          value={answer.note}
          error={
            missingFields.includes('note') && t('checklistItem.noteRequired')
          }
          onChangeText={note => changeAnswer({note})}
        />
      )}
      {isFailed && (
        <PhotoField
          fieldId={item.id}
          label={t('photos.label')}
          isRequired
          value={answer.photoKeys}
          error={
            missingFields.includes('photoKeys') && t('validation.photoRequired')
          }
          onChange={photoKeys => changeAnswer({photoKeys})}
        />
      )}
    </Card>
  );
};

export default memo(ChecklistItemCard);
