import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ScheduleSettingsRow from '@components/Schedules/ScheduleSettingsRow';
import FieldFrame from '@components/Forms/FieldFrame';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import IntervalField from '@components/Forms/IntervalField';
import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';

/** Edits a primary schedule that counts days, and lists the other schedules. `asset` is absent for a new one. */
const ScheduleSection = ({asset}) => {
  const {t} = useTranslation();
  const {defaultSchedules} = useFormikContext().values;
  const teams = useLookup('team').list;
  const templateOptions = useLookup('template')
    .list.filter(
      template => !template.archivedAt || template.id === asset?.templateId,
    )
    .map(template => ({
      value: template.id,
      label: template.name,
      hint: t(
        template.needsReview
          ? 'assetForm.starterTemplate'
          : 'templates.itemCount',
        {
          count: template.items.length,
        },
      ),
    }));
  const hasDefaults = defaultSchedules.length > 0;
  const schedules = hasDefaults ? defaultSchedules : (asset?.schedules ?? []);
  const canEditPrimary =
    schedules.length === 0 || schedules[0].intervalUnit === 'day';
  const listedSchedules = canEditPrimary ? schedules.slice(1) : schedules;

  return (
    <FormSection
      title={t('assetForm.checks')}
      hint={hasDefaults && t('assetCategory.filledIn')}>
      {canEditPrimary && (
        <>
          <FormField
            name="templateId"
            as={SelectField}
            isRequired
            label={t('assetFields.template')}
            options={templateOptions}
          />
          <FormField name="intervalDays" as={IntervalField} isRequired />
        </>
      )}
      {listedSchedules.length > 0 && (
        <FieldFrame
          label={canEditPrimary && t('assetCategory.otherSchedules')}
          hint={t('assetCategory.otherSchedulesHint')}>
          <View>
            {listedSchedules.map((schedule, index) => (
              <ScheduleSettingsRow
                key={index}
                schedule={schedule}
                schedules={schedules}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {teams.length > 0 && (
        <FormField
          name="responsibleTeamId"
          as={SelectField}
          label={t('assetFields.team')}
          hint={t('assetForm.teamHint')}
          options={[
            {value: null, label: t('assetForm.noTeam')},
            ...buildRecordOptions(teams),
          ]}
        />
      )}
    </FormSection>
  );
};

export default ScheduleSection;
