import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import LinkButton from '@components/Buttons/LinkButton';
import FooterError from '@components/Forms/FooterError';
import {useServerForm} from '@components/Forms/useServerForm';
import {useLookup} from '@providers/LookupProvider';
import {describeError} from '@utils/describeError';
import {useSheet} from '@utils/Hooks/useSheet';
import {selectChangedSettings} from './scheduleChanges';
import ScheduleFields from './ScheduleFields';
import {buildScheduleValues, SCHEDULE_SCHEMA} from './scheduleSchema';

/**
 * Edits `schedule`, or adds one if that is undefined. It stays open if `onSave` or `onRemove` rejects.
 * @param [props.onRemove] omitted if the schedule cannot be removed
 */
const ScheduleSheet = ({
  schedule,
  isPrimary,
  otherSchedules,
  onSave,
  onRemove,
  onClose,
}) => {
  const {t} = useTranslation();
  const template = useLookup('template').byId[schedule?.templateId];
  const removalSheet = useSheet();
  const form = useServerForm({
    initialValues: buildScheduleValues(schedule),
    schema: SCHEDULE_SCHEMA,
    async onSubmit(settings, _changes, earlierVersions) {
      await onSave(settings, selectChangedSettings(earlierVersions, settings));
      onClose();
    },
  });
  const {error} = form.status;

  return (
    <Sheet
      isOpen
      title={t(schedule ? 'scheduleForm.editTitle' : 'schedules.add')}
      onClose={onClose}
      footer={
        <>
          <FooterError message={error && describeError(error)} />
          <ActionButton
            label={t('scheduleForm.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          {onRemove && (
            <LinkButton
              color="danger"
              label={t('scheduleForm.remove')}
              onPress={removalSheet.openSheet}
            />
          )}
        </>
      }>
      <FormikProvider value={form}>
        <ScheduleFields isPrimary={isPrimary} otherSchedules={otherSchedules} />
      </FormikProvider>
      <ConfirmSheet
        {...removalSheet.props}
        isDestructive
        title={t('scheduleForm.removeTitle', {name: template?.name})}
        message={t('scheduleForm.removeMessage')}
        confirmLabel={t('scheduleForm.confirmRemoval')}
        onConfirm={onRemove}
        onConfirmed={onClose}
      />
    </Sheet>
  );
};

export default ScheduleSheet;
