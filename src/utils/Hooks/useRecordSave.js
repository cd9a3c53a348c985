import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {isRefusal} from '@sync/requestErrors';
import {selectCorrections} from '@utils/formChanges';

/**
 * Every call of `createRecord(body)` sends one `clientId`, until `clearAttempts`. An attempt whose response
 * was lost may have stored the record, so the values that differ from such an attempt follow as an edit.
 * @param saveRecord the trigger of a `defineSaveEndpoint`
 * @param [correctRecord] sends that edit: it takes `{id, ...corrections}` and resolves to the record
 */
export const useRecordCreation = (
  saveRecord,
  correctRecord = edit => saveRecord(edit).unwrap(),
) => {
  const attemptsRef = useRef(null);

  const createRecord = async body => {
    attemptsRef.current ??= {clientId: generateUuid(), bodies: []};
    const {clientId, bodies} = attemptsRef.current;
    const corrections = selectCorrections(bodies, body);
    bodies.push(body);
    const {data: record, error} = await saveRecord({clientId, ...body});
    if (error) {
      if (isRefusal(error)) {
        bodies.pop();
      }
      throw error;
    }
    return Object.keys(corrections).length > 0
      ? correctRecord({id: clientId, ...corrections})
      : record;
  };

  const clearAttempts = () => {
    attemptsRef.current = null;
  };

  return {createRecord, clearAttempts};
};

/** Returns the `onSubmit` of a form that edits the record with `id`, or creates one if `id` is absent. */
export const useRecordSave = (saveRecord, id) => {
  const {createRecord} = useRecordCreation(saveRecord);
  return (values, changes) =>
    id ? saveRecord({id, ...changes}).unwrap() : createRecord(values);
};
