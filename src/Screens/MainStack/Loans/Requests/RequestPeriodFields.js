import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import {resolveDueAt} from '@domain/loanDueDates';
import {getCurrentTime, getCurrentTimestamp} from '@utils/clock';
import {getLocalMoment} from '@utils/dates';
import DueBackField from '../DueBackField';

const START_CHOICES = ['now', 'later'];
const DEFAULT_START_HOUR = 7;

const getDefaultStartAt = timeZone =>
  getLocalMoment(getCurrentTime(), timeZone)
    .add(1, 'day')
    .hour(DEFAULT_START_HOUR)
    .startOf('hour')
    .toISOString();

/** The form's `startAt`, which is null for "Now", and `dueAt`. */
const RequestPeriodFields = ({timeZone}) => {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();

  const changeStart = startAt => {
    const at = startAt ? Date.parse(startAt) : getCurrentTime();
    const dueAt = resolveDueAt(values.dueAt, {at, timeZone});
    setValues({...values, startAt, dueAt});
  };

  return (
    <>
      <ChoiceButtons
        label={t('booking.needed')}
        isRequired
        options={START_CHOICES.map(value => ({
          value,
          label: t(`booking.starts.${value}`),
        }))}
        value={values.startAt ? 'later' : 'now'}
        onChange={choice =>
          changeStart(
            choice === 'now'
              ? null
              : (values.startAt ?? getDefaultStartAt(timeZone)),
          )
        }
      />
      {values.startAt ? (
        <>
          <DateTimeField
            label={t('booking.from')}
            isRequired
            minimum={getCurrentTimestamp()}
            timeZone={timeZone}
            value={values.startAt}
            onChange={changeStart}
          />
          <FormField
            name="dueAt"
            as={DateTimeField}
            label={t('loans.dueBack')}
            isRequired
            minimum={values.startAt}
            timeZone={timeZone}
          />
        </>
      ) : (
        <FormField name="dueAt" as={DueBackField} timeZone={timeZone} />
      )}
    </>
  );
};

export default RequestPeriodFields;
