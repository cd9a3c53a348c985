import {useTranslation} from 'react-i18next';
import DocumentField from '@components/Media/DocumentField';
import TextField from '@components/TextInput/TextField';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {AppError} from '@utils/AppError';
import {parsePence} from '@utils/money';

const MAX_COST_PENCE = 100000000;

export const EMPTY_REPAIR = {repairedBy: '', costText: '', jobSheetKeys: []};

export const buildRepairBody = ({repairedBy, costText, jobSheetKeys}) => {
  const repairCostPence = costText.trim() ? parsePence(costText) : undefined;
  if (repairCostPence === null || repairCostPence > MAX_COST_PENCE) {
    throw new AppError(
      'repair_cost_invalid',
      `costText "${costText}" is not a valid amount.`,
    );
  }
  return {repairedBy, repairCostPence, jobSheetKeys};
};

/** `onChange` receives only the changed key of `value`. */
const RepairFields = ({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('repair.repairedBy')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={value.repairedBy}
        onChangeText={repairedBy => onChange({repairedBy})}
      />
      <TextField
        label={t('repair.costInPounds')}
        hint={t('repair.privateHint')}
        keyboardType="decimal-pad"
        value={value.costText}
        onChangeText={costText => onChange({costText})}
      />
      <DocumentField
        label={t('repair.jobSheet')}
        value={value.jobSheetKeys}
        onChange={jobSheetKeys => onChange({jobSheetKeys})}
      />
    </>
  );
};

export default RepairFields;
