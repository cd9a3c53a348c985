import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '@components/Cards/Card';
import AssetPickerField from '@components/Assets/AssetPickerField';
import {getFieldErrors} from '@utils/getFieldErrors';
import BorrowerField from '../Borrowers/BorrowerField';
import DueBackField from '../DueBackField';
import StepScreen from '../Signing/StepScreen';
import {TERMS_SCHEMA} from '@domain/lendDraft';

const TermsStep = ({
  handover,
  disabledReason,
  reservationNotices,
  onContinue,
  children,
}) => {
  const {t} = useTranslation();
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
        <BorrowerField
          assets={handover.items.map(item => item.asset)}
          {...getFieldProps('borrowerUserId')}
        />
        <DueBackField timeZone={timeZone} {...getFieldProps('dueAt')} />
      </Card>
      {reservationNotices}
    </StepScreen>
  );
};

export default TermsStep;
