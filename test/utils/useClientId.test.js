import {renderHook} from '@testing-library/react-native';
import {useClientId} from '@utils/Hooks/useClientId';

test.each([
  ['an unchanged body repeats its id', 'Saw', 1],
  ['a changed body gets a new id', 'Mitre saw', 2],
])('%s', async (_name, secondName, expectedIdCount) => {
  const {result} = await renderHook(useClientId);

  const clientIds = ['Saw', secondName].map(name => result.current({name}));

  expect(new Set(clientIds).size).toBe(expectedIdCount);
});
