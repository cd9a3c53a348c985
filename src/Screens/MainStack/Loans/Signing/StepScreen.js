import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import FooterError from '@components/Forms/FooterError';
import FormScrollContent from '@components/Forms/FormScrollContent';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import RemovedItemsWarning from './RemovedItemsWarning';
import {useCurrentStep} from './StepFlow';

/**
 * One step of a `StepFlow`. Other props go to `FormScrollContent`.
 * @param props.action the props of its `ActionButton`
 * @param [props.errorMessage] shown above the button, where it is visible at any scroll offset
 */
const StepScreen = ({action, errorMessage, children, ...scrollProps}) => {
  const {t} = useTranslation();
  const {title, steps, step, draftState} = useCurrentStep();
  const number = steps.indexOf(step) + 1;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={t('loanFlow.step', {
            number,
            count: steps.length,
            name: t(`loanFlow.steps.${step}`),
          })}
          leading={number === 1 ? 'close' : 'back'}
          progress={number / steps.length}
        />
      }
      footer={
        <>
          <FooterError message={errorMessage} />
          <ActionButton label={t('common.continue')} {...action} />
        </>
      }>
      <FormScrollContent {...scrollProps}>
        {draftState.isResumed && number === 1 && (
          <Banner icon="history" message={t('loanFlow.resumed')} />
        )}
        <RemovedItemsWarning />
        {children}
      </FormScrollContent>
    </ScreenLayout>
  );
};

export default StepScreen;
