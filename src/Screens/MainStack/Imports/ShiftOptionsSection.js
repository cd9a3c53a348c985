import {useTranslation} from 'react-i18next';
import DateField from '@components/Forms/DateField';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import ShiftCodesSection from './ShiftCodesSection';

const CLOCK_FORMATS = ['12_hour', '24_hour'];

/** Asks only what the file leaves open. An answered question stays, so that the answer can be changed. */
const ShiftOptionsSection = ({flow}) => {
  const {t} = useTranslation();
  const {result, options, updatePreview} = flow;
  const hasError = code => result.errors.some(error => error.code === code);
  const needsWeekStart =
    Boolean(options.weekStart) || hasError('week_start_missing');
  const needsClockFormat =
    Boolean(options.clockFormat) || hasError('time_ambiguous');

  return (
    <>
      {needsWeekStart && (
        <FormSection
          title={t('imports.shifts.week.title')}
          hint={t('imports.shifts.week.hint')}>
          <DateField
            isRequired
            label={t('imports.shifts.week.label')}
            value={options.weekStart}
            onChange={weekStart => updatePreview({weekStart})}
          />
        </FormSection>
      )}
      {needsClockFormat && (
        <FormSection
          title={t('imports.shifts.clock.title')}
          hint={t('imports.shifts.clock.hint')}>
          <RadioListField
            groupLabel={t('imports.shifts.clock.title')}
            options={CLOCK_FORMATS.map(value => ({
              value,
              label: t(`imports.shifts.clock.labels.${value}`),
              hint: t(`imports.shifts.clock.examples.${value}`),
            }))}
            value={options.clockFormat}
            onChange={clockFormat => updatePreview({clockFormat})}
          />
        </FormSection>
      )}
      {result.shiftCodes.length > 0 && <ShiftCodesSection flow={flow} />}
    </>
  );
};

export default ShiftOptionsSection;
