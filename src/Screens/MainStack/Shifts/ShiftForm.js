import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useDeleteShiftMutation, useSaveShiftMutation} from '@api/shiftsApi';
import Card from '@components/Cards/Card';
import DeleteRecordButton from '@components/Forms/DeleteRecordButton';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {useLookup} from '@providers/LookupProvider';
import {MAX_SHIFT_HOURS} from '@sync/queries/shifts';
import i18n from '@translations/i18n';
import {formatDate} from '@utils/dates';
import {useMembers} from '@utils/Hooks/useMembers';
import {useRecordSave} from '@utils/Hooks/useRecordSave';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {buildRecordOptions} from '@utils/text';
import {createZonedMoment} from '@utils/timeZones';
import {defineRequiredChoice} from '@utils/validation';
import ShiftPeriodFields from './ShiftPeriodFields';

const getHourCount = (end, {parent}) =>
  moment(end).diff(parent.start, 'hours', true);

const SCHEMA = object({
  userId: defineRequiredChoice(),
  siteId: defineRequiredChoice(),
  start: string(),
  end: string()
    .test(
      'afterStart',
      i18n.t('errors.shift_end_not_after_start'),
      (end, context) => getHourCount(end, context) > 0,
    )
    .test(
      'maxLength',
      i18n.t('errors.shift_too_long'),
      (end, context) => getHourCount(end, context) <= MAX_SHIFT_HOURS,
    ),
});

const buildInitialValues = (shift, sites, timeZone) => {
  const getInstant = time =>
    createZonedMoment(`${shift.day} ${time}`, timeZone).toISOString();
  return {
    userId: shift.userId ?? '',
    siteId: shift.siteId ?? (sites.length === 1 ? sites[0].id : ''),
    start: shift.start ?? getInstant('08:00'),
    end: shift.end ?? getInstant('16:00'),
  };
};

/** `route.params.shift` is a stored shift, or the `{day, siteId?, userId?}` of a new one. */
const ShiftForm = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const [saveShift] = useSaveShiftMutation();
  const [deleteShift] = useDeleteShiftMutation();
  const {shift} = route.params;
  const sites = useLookup('site').list;
  const timeZone = useSiteTimeZone(shift.siteId);
  const users = useMembers().filter(
    user => user.active || user.id === shift.userId,
  );
  const submitShift = useRecordSave(saveShift, shift.id);

  const title = t(shift.id ? 'shiftForm.editTitle' : 'shiftForm.addTitle');
  // The initial site and times depend on the sites, which the first pull may not have brought yet.
  if (sites.length === 0) {
    return <PendingScreen title={title} />;
  }

  return (
    <FormScreen
      title={title}
      headerActions={
        shift.id && (
          <DeleteRecordButton
            label={t('shiftForm.delete')}
            title={t('shiftForm.deleteTitle')}
            message={t('shiftForm.deleteMessage', {
              name: shift.userName,
              date: formatDate(shift.start, timeZone),
            })}
            successMessage={t('shiftForm.deleted')}
            onDelete={() => deleteShift(shift.id).unwrap()}
          />
        )
      }
      submitLabel={t('shiftForm.save')}
      initialValues={buildInitialValues(shift, sites, timeZone)}
      schema={SCHEMA}
      onSubmit={submitShift}
      onSaved={() => closeForm(t('shiftForm.saved'))}>
      <Card>
        <FormField
          name="userId"
          as={SelectField}
          isRequired
          label={t('shiftFields.userId')}
          options={buildRecordOptions(users)}
        />
        <FormField
          name="siteId"
          as={SelectField}
          isRequired
          label={t('shiftFields.siteId')}
          options={buildRecordOptions(sites)}
        />
        <ShiftPeriodFields shiftId={shift.id} />
      </Card>
    </FormScreen>
  );
};

export default ShiftForm;
