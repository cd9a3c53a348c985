import {
  getItemFormErrors,
  parseItemForm,
} from '@screens/MainStack/Templates/templateItem';

const FORM = {label: 'Pressure', type: 'number', min: '', max: '', unit: 'bar'};

test.each([
  [{}, []],
  [{min: '-5', max: '0'}, []],
  [{label: ' '}, ['label']],
  [{min: '5', max: '1'}, ['max']],
  [{min: 'five'}, ['min']],
  [{max: '1,250'}, ['max']],
  [{type: 'text', min: 'five'}, []],
])('the values %j have errors in %j', (values, expectedFields) => {
  expect(Object.keys(getItemFormErrors({...FORM, ...values}))).toEqual(
    expectedFields,
  );
});

test('the error of a maximum below the minimum names the minimum', () => {
  expect(getItemFormErrors({...FORM, min: '5', max: '1'})).toEqual({
    max: 'Enter 5 or more.',
  });
});

test('zero is a limit and blank text is no limit', () => {
  expect(parseItemForm({...FORM, min: '0'})).toMatchObject({min: 0, max: null});
});

test('an item that is not a number drops its limits and unit', () => {
  expect(parseItemForm({...FORM, type: 'text', min: '1'})).toMatchObject({
    min: null,
    unit: '',
  });
});

test('an item that is not a number stops being the meter', () => {
  expect(parseItemForm({...FORM, type: 'text', isMeter: true}).isMeter).toBe(
    false,
  );
});
