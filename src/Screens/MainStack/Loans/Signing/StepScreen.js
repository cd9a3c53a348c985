import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import FormScrollContent from '@components/Forms/FormScrollContent';
import RemovedItemsWarning from './RemovedItemsWarning';
import {useCurrentStep} from './StepFlow';
import StepLayout from './StepLayout';

/** A `StepLayout` whose body is a form. Other props go to `FormScrollContent`. */
const StepScreen = ({action, errorMessage, children, ...scrollProps}) => {
  const {t} = useTranslation();
  const {steps, step, draftState} = useCurrentStep();
  return (
    <StepLayout action={action} errorMessage={errorMessage}>
      <FormScrollContent {...scrollProps}>
        {draftState.isResumed && step === steps[0] && (
          <Banner icon="history" message={t('loanFlow.resumed')} />
        )}
        <RemovedItemsWarning />
        {children}
      </FormScrollContent>
    </StepLayout>
  );
};

export default StepScreen;
