import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import FooterError from '@components/Forms/FooterError';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useCurrentStep} from './StepFlow';

/**
 * The header and footer of one step of a `StepFlow`.
 * @param props.action the props of its `ActionButton`
 * @param [props.errorMessage] shown above the button, where it is visible at any scroll offset
 */
const StepLayout = ({action, errorMessage, children}) => {
  const {t} = useTranslation();
  const {title, steps, step} = useCurrentStep();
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
      {children}
    </ScreenLayout>
  );
};

export default StepLayout;
