import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '@components/Cards/Card';
import SelectField from '@components/Forms/SelectField';
import AssetPickerField from '@components/Assets/AssetPickerField';
import {getFieldErrors} from '@utils/getFieldErrors';
import DueBackField from '../DueBackField';
import StepScreen from '../Signing/StepScreen';
import {TERMS_SCHEMA} from '@domain/lendDraft';
import {useBorrowerOptions} from './useBorrowerOptions';

const TermsStep = ({handover, disabledReason, onContinue, children}) => {
  const {t} = useTranslation();
  const borrowerOptions = useBorrowerOptions(
    handover.items.map(item => item.asset),
  );
  const [submitCount, setSubmitCount] = useState(0);
  const hasAttempted = submitCount > 0;
  const {terms, timeZone, draftState} = handover;
  const errors = getFieldErrors(TERMS_SCHEMA, terms);
  const isValid = Object.keys(errors).length === 0;

  const getFieldProps = name => ({
    value: terms[name],
    error: hasAttempted && errors[name],
    onChange: value => draftState.updateDraft(() => ({[name]: value})),
  });

  return (
    <StepScreen
      submitCount={submitCount}
      errorMessage={hasAttempted && !isValid && t('forms.invalid')}
      action={{
        disabledReason,
        onPress: isValid ? onContinue : () => setSubmitCount(submitCount + 1),
      }}>
      {children}
      <Card>
        <AssetPickerField
          label={t('loans.equipment')}
          isRequired
          isForLoan
          {...getFieldProps('assetIds')}
        />
      </Card>
      <Card>
        <SelectField
          label={t('loans.borrower')}
          isRequired
          options={borrowerOptions}
          {...getFieldProps('borrowerUserId')}
        />
        <DueBackField timeZone={timeZone} {...getFieldProps('dueAt')} />
      </Card>
    </StepScreen>
  );
};

export default TermsStep;
