import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTestHrConnectionMutation} from '@api/hrApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {HR_CONNECTION_SCHEMA} from './hrConnectionSchema';
import HrFailureBanner from './HrFailureBanner';

/** Tests the values of the enclosing form. The result is shown until they change or are submitted. */
const HrConnectionTest = () => {
  const {t} = useTranslation();
  const {values, submitCount, setErrors, setStatus} = useFormikContext();
  const [testConnection] = useTestHrConnectionMutation();
  const [lastTest, setLastTest] = useState({});
  const isCurrent =
    lastTest.values === values && lastTest.submitCount === submitCount;
  const result = isCurrent ? lastTest.result : null;

  const [runTest, isTesting] = useAsyncAction(async () => {
    // This test supersedes the last test, and the errors of the last submission.
    setLastTest({});
    setStatus({});
    setErrors({});
    setLastTest({
      values,
      submitCount,
      result: await testConnection(HR_CONNECTION_SCHEMA.cast(values)).unwrap(),
    });
  });

  return (
    <>
      {result?.failureCode && <HrFailureBanner result={result} />}
      {result && !result.failureCode && (
        <Banner
          tone="success"
          title={t('hr.testPassed', {count: result.shiftCount})}
          message={
            result.unmatchedPersonCount > 0 &&
            t('hr.unmatchedPeople', {count: result.unmatchedPersonCount})
          }
        />
      )}
      <ActionButton
        variant="secondary"
        icon="connection"
        label={t('hr.test')}
        isLoading={isTesting}
        disabledReason={
          !HR_CONNECTION_SCHEMA.isValidSync(values) && t('hr.testIncomplete')
        }
        onPress={runTest}
      />
    </>
  );
};

export default HrConnectionTest;
