import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FormField from '@components/Forms/FormField';
import SelectField from '@components/Forms/SelectField';
import SwitchRow from '@components/Forms/SwitchRow';
import {INTEGER_INPUT} from '@components/TextInput/keyboards';
import {useLookup} from '@providers/LookupProvider';
import {findMeterUnit} from '@utils/describeSchedule';
import {parseInteger} from '@utils/numbers';
import {buildRecordOptions} from '@utils/text';
import {DEFAULTS_BY_UNIT} from './scheduleSchema';

/** The fields of one schedule, inside its Formik form. */
const ScheduleFields = ({isPrimary, otherSchedules}) => {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();
  const templates = useLookup('template');
  const teams = useLookup('team').list;
  const {templateId, intervalUnit, intervalCount, isUseBased} = values;
  const meterUnit = findMeterUnit([values, ...otherSchedules], templates.byId);
  // The primary schedule gives the asset its due date, so it cannot wait for a reading.
  const units = Object.keys(DEFAULTS_BY_UNIT).filter(
    unit => !(isPrimary && unit === 'meter'),
  );

  const changeUnit = unit => {
    if (unit !== intervalUnit) {
      setValues({...values, ...DEFAULTS_BY_UNIT[unit], intervalUnit: unit});
    }
  };

  return (
    <>
      <FormField
        name="templateId"
        as={SelectField}
        isRequired
        label={t('assetFields.template')}
        options={buildRecordOptions(
          templates.list.filter(
            ({id, archivedAt}) => !archivedAt || id === templateId,
          ),
        )}
      />
      <ChoiceButtons
        label={t('scheduleForm.unit')}
        hint={intervalUnit === 'shift' && t('scheduleForm.shiftHint')}
        columnCount={isPrimary ? units.length : 2}
        options={units.map(unit => ({
          value: unit,
          label: t(`scheduleForm.units.${unit}`),
        }))}
        value={intervalUnit}
        onChange={changeUnit}
      />
      {intervalUnit !== 'shift' && (
        <FormField
          name="intervalCount"
          isRequired
          label={t('scheduleForm.count')}
          suffix={t(`scheduleForm.suffixes.${intervalUnit}`, {
            count: parseInteger(intervalCount) ?? 0,
            unit: meterUnit || t('schedules.unknownMeterUnit'),
          })}
          {...INTEGER_INPUT}
        />
      )}
      {intervalUnit === 'meter' && meterUnit === undefined && (
        <Banner tone="warning" message={t('scheduleForm.noMeterItem')} />
      )}
      <FormField
        name="isUseBased"
        as={SwitchRow}
        label={t('schedules.useBased')}
        hint={t('scheduleForm.useBasedHint')}
      />
      {!isUseBased && teams.length > 0 && (
        <FormField
          name="teamId"
          as={SelectField}
          label={t('scheduleForm.team')}
          options={[
            {value: null, label: t('scheduleForm.responsibleTeam')},
            ...buildRecordOptions(teams),
          ]}
        />
      )}
    </>
  );
};

export default ScheduleFields;
