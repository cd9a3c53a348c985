import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {describeError} from '@utils/describeError';
import {listSteps} from './importSteps';

/** `flow` is the result of `useFileImport`. */
const StepLayout = ({flow, footer, children}) => {
  const {t} = useTranslation();
  const {kind, step, error} = flow;
  const steps = listSteps(flow);
  const number = steps.indexOf(step) + 1;
  const total = steps.length;
  const headerProps = number
    ? {
        subtitle: t('imports.step', {
          number,
          total,
          name: t(`imports.steps.${step}`),
        }),
        progress: number / total,
      }
    : {leading: 'close'};

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t(`imports.${kind}.title`)} {...headerProps} />
      }
      footer={footer}>
      <ScrollContent>
        {error && <Banner tone="danger" message={describeError(error)} />}
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default StepLayout;
