import {renderHook} from '@testing-library/react-native';
import {useRecordCreation} from '@utils/Hooks/useRecordSave';

const NETWORK_ERROR = {code: 'network_error', status: null};
const YORK = {name: 'York', radiusM: 150};

/** Simulates a save endpoint. Each of `failures` applies to one request, in order. */
const renderCreation = (...failures) => {
  const recordsById = new Map();
  const handleRequest = ({id, clientId, ...fields}) => {
    const failure = failures.shift();
    if (failure === 'refusal') {
      return {error: {code: 'name_in_use', status: 409}};
    }
    if (failure === 'lostRequest') {
      return {error: NETWORK_ERROR};
    }
    const record = id
      ? {...recordsById.get(id), ...fields}
      : (recordsById.get(clientId) ?? fields);
    recordsById.set(id ?? clientId, record);
    return failure === 'lostResponse' ? {error: NETWORK_ERROR} : {data: record};
  };
  const saveRecord = jest.fn(request => {
    const {data, error} = handleRequest(request);
    return {data, error, unwrap: async () => data ?? Promise.reject(error)};
  });
  const {createRecord, clearAttempts} = renderHook(() =>
    useRecordCreation(saveRecord),
  ).result.current;
  return {
    clearAttempts,
    saveRecord,
    listRecords: () => [...recordsById.values()],
    async submitBodies(...bodies) {
      for (const body of bodies) {
        await Promise.allSettled([createRecord(body)]);
      }
    },
  };
};

test.each([
  ['lostResponse', 'York'],
  ['lostResponse', 'Yrok'],
  ['lostRequest', 'Yrok'],
  ['refusal', 'Leeds'],
])(
  'after a %s for %s, a retry leaves one record with its values',
  async (failure, firstName) => {
    const {submitBodies, listRecords} = renderCreation(failure);

    await submitBodies({...YORK, name: firstName}, YORK);

    expect(listRecords()).toEqual([YORK]);
  },
);

test('a correction whose response was lost can be undone', async () => {
  const {submitBodies, listRecords} = renderCreation(
    'lostResponse',
    null,
    'lostResponse',
  );

  await submitBodies(YORK, {...YORK, radiusM: 900}, YORK);

  expect(listRecords()).toEqual([YORK]);
});

test('a refused attempt needs no correcting request', async () => {
  const {submitBodies, saveRecord} = renderCreation('refusal');

  await submitBodies({...YORK, name: 'Leeds'}, YORK);

  expect(saveRecord).toHaveBeenCalledTimes(2);
});

test('clearAttempts starts another record', async () => {
  const {submitBodies, clearAttempts, listRecords} = renderCreation();
  await submitBodies(YORK);

  clearAttempts();
  await submitBodies(YORK);

  expect(listRecords()).toEqual([YORK, YORK]);
});
