import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import RadioListField from '@components/Forms/RadioListField';
import Avatar from '@components/Icons/Avatar';
import PhotoField from '@components/Media/PhotoField';
import {UNSERVICEABLE_SCORE} from '@domain/inspectionRules';
import AssessmentPanel from './AssessmentPanel';
import {
  buildSuggestionChanges,
  CONDITION_SCORES,
  NO_SUGGESTION,
} from './conditionScores';
import {useConditionAssessment} from './useConditionAssessment';

const MAX_CONDITION_PHOTO_COUNT = 3;
const SCORE_FILLS = {
  5: 'success',
  4: 'success',
  3: 'due',
  2: 'overdue',
  1: 'danger',
};

/**
 * The photos, AI suggestion and score of an inspection, a handover or a return.
 * @param {typeof import('@domain/inspectionRules').EMPTY_CONDITION} props.value
 * @param [props.loanId] at a return, the loan whose handover photos are compared too
 * @param props.onChange receives only the fields that changed
 * @param {{score?: string, photoKeys?: string}} [props.errors]
 */
const ConditionField = ({
  assetId,
  loanId,
  value,
  onChange,
  isPhotoRequired = false,
  errors = {},
}) => {
  const {t} = useTranslation();
  const photoFieldRef = useRef(null);
  const assessment = useConditionAssessment({assetId, loanId, value, onChange});

  return (
    <>
      <PhotoField
        ref={photoFieldRef}
        fieldId={`condition:${assetId}`}
        label={t('condition.photo')}
        isRequired={isPhotoRequired}
        maxCount={MAX_CONDITION_PHOTO_COUNT}
        value={value.photoKeys}
        error={errors.photoKeys}
        onChange={photoKeys =>
          onChange({photoKeys, ...buildSuggestionChanges(value, NO_SUGGESTION)})
        }
      />
      <AssessmentPanel
        assessment={assessment}
        condition={value}
        onRetake={() =>
          photoFieldRef.current.retakePhoto(value.refusedPhotoIndex)
        }
      />
      <RadioListField
        label={t('condition.label')}
        isRequired
        options={CONDITION_SCORES.map(score => ({
          value: score,
          label: t(`condition.names.${score}`),
          hint: t(`condition.hints.${score}`),
          leading: <Avatar name={String(score)} fill={SCORE_FILLS[score]} />,
        }))}
        value={value.score}
        error={errors.score}
        onChange={score => onChange({score, isPreselected: false})}
      />
      {value.score === UNSERVICEABLE_SCORE && (
        <Banner tone="danger" message={t('condition.unserviceableWarning')} />
      )}
    </>
  );
};

export default ConditionField;
