import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {describeError} from '@utils/describeError';

const NUMBERED_STEPS = ['file', 'columns', 'review'];

/** `flow` is the result of `useFileImport`. */
const StepLayout = ({flow: {kind, step, error}, footer, children}) => {
  const {t} = useTranslation();
  const number = NUMBERED_STEPS.indexOf(step) + 1;
  const total = NUMBERED_STEPS.length;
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
