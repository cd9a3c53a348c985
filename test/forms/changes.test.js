import {act, renderHook} from '@testing-library/react-native';
import {object} from 'yup';
import {useServerForm} from '@components/Forms/useServerForm';
import {
  mergeScheduleLists,
  selectChangedSettings,
} from '@components/Schedules/scheduleChanges';
import {mergeChangedLists, mergeListChanges} from '@utils/formChanges';
import {defineInteger, defineRequiredText} from '@utils/validation';

const SCHEMA = object({
  name: defineRequiredText(),
  radiusM: defineInteger(10, 900),
});
const WEEKLY = {templateId: 'tools', intervalCount: 7, intervalUnit: 'day'};
const SERVICE = {
  templateId: 'service',
  intervalCount: 500,
  intervalUnit: 'meter',
};

const getLastChanges = onSubmit => onSubmit.mock.lastCall[1];

test("a form's changes exclude added spaces and another user's edit", async () => {
  const onSubmit = jest.fn();
  const {result, rerender} = renderHook(
    name =>
      useServerForm({
        initialValues: {name, radiusM: '150'},
        schema: SCHEMA,
        onSubmit,
      }),
    {initialProps: 'Leeds'},
  );
  rerender('Leeds Depot');
  await act(() => result.current.setValues({name: 'Leeds ', radiusM: '200'}));

  await act(() => result.current.submitForm());

  expect(getLastChanges(onSubmit)).toEqual({radiusM: 200});
});

test.each([
  ['a lost response', {code: 'network_error', status: null}, {name: 'Leeds'}],
  ['a refusal', {code: 'validation_error', status: 400}, {}],
])(
  'after %s (%j), a reverted edit sends %j',
  async (_name, error, expectedChanges) => {
    const initialValues = {name: 'Leeds', radiusM: '150'};
    const onSubmit = jest.fn().mockRejectedValueOnce(error);
    const {result} = renderHook(() =>
      useServerForm({initialValues, schema: SCHEMA, onSubmit}),
    );
    await act(() => result.current.setFieldValue('name', 'York'));
    await act(() => result.current.submitForm());
    await act(() => result.current.setFieldValue('name', 'Leeds'));

    await act(() => result.current.submitForm());

    expect(getLastChanges(onSubmit)).toEqual(expectedChanges);
  },
);

test('a merged list drops an item that only an earlier attempt added', () => {
  const changes = mergeChangedLists(
    {
      earlierVersions: [{ids: ['a']}, {ids: ['a', 'b']}],
      changes: {ids: ['a']},
      storedValues: {ids: ['a', 'b', 'c']},
    },
    {ids: mergeListChanges},
  );

  expect(changes).toEqual({ids: ['a', 'c']});
});

test("a merged list has both users' additions and removals", () => {
  expect(
    mergeListChanges({
      base: ['a', 'b', 'c'],
      local: ['b', 'c', 'd'],
      remote: ['a', 'c', 'e'],
    }),
  ).toEqual(['c', 'e', 'd']);
});

test("an edited primary schedule stays before another user's addition", () => {
  const daily = {...WEEKLY, intervalCount: 1};

  expect(
    mergeScheduleLists({
      base: [WEEKLY],
      local: [daily],
      remote: [WEEKLY, SERVICE],
    }),
  ).toEqual([daily, SERVICE]);
});

test("an added schedule keeps another user's shorter interval", () => {
  const daily = {...WEEKLY, intervalCount: 1};

  expect(
    mergeScheduleLists({
      base: [WEEKLY],
      local: [WEEKLY, SERVICE],
      remote: [daily],
    }),
  ).toEqual([daily, SERVICE]);
});

test.each([
  [{intervalCount: 14}, {intervalCount: 14, intervalUnit: 'day'}],
  [{templateId: 'saws'}, {templateId: 'saws'}],
])('the schedule edit %j sends %j', (edit, expectedChanges) => {
  expect(selectChangedSettings([WEEKLY], {...WEEKLY, ...edit})).toEqual(
    expectedChanges,
  );
});
