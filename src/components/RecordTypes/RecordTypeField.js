import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';

/** Selects a type of `entity`. An archived type is offered only while it is selected. */
const RecordTypeField = ({entity, excludedIds = [], ...fieldProps}) => {
  const recordTypes = useLookup(entity).list.filter(
    ({id, isArchived}) =>
      [fieldProps.value].flat().includes(id) ||
      !(isArchived || excludedIds.includes(id)),
  );
  return (
    <SelectField {...fieldProps} options={buildRecordOptions(recordTypes)} />
  );
};

export default RecordTypeField;
