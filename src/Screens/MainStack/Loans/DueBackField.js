import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import DateTimeField from '@components/Forms/DateTimeField';
import {getCurrentTimestamp} from '@utils/clock';
import {formatDateTime} from '@utils/dates';
import {DUE_PRESETS, getPresetDueAt} from '@domain/loanDueDates';

const CUSTOM_CHOICE = 'custom';

/** `value` is an ISO instant. */
const DueBackField = ({value, onChange, timeZone, error}) => {
  const {t} = useTranslation();
  const [isCustom, setIsCustom] = useState(false);
  const matchingPreset = DUE_PRESETS.find(
    preset => getPresetDueAt(preset, timeZone) === value,
  );
  const choice = (!isCustom && matchingPreset) || CUSTOM_CHOICE;

  const selectChoice = newChoice => {
    setIsCustom(newChoice === CUSTOM_CHOICE);
    if (newChoice !== CUSTOM_CHOICE) {
      onChange(getPresetDueAt(newChoice, timeZone));
    }
  };

  return (
    <>
      <ChoiceButtons
        label={t('loans.dueBack')}
        isRequired
        columnCount={2}
        options={[...DUE_PRESETS, CUSTOM_CHOICE].map(name => ({
          value: name,
          label: t(`dueBack.${name}`),
        }))}
        hint={choice !== CUSTOM_CHOICE && formatDateTime(value, timeZone)}
        value={choice}
        onChange={selectChoice}
      />
      {choice === CUSTOM_CHOICE && (
        <DateTimeField
          label={t('dueBack.date')}
          minimum={getCurrentTimestamp()}
          timeZone={timeZone}
          error={error}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};

export default DueBackField;
