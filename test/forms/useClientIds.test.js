import {renderHook} from '@testing-library/react-native';
import {useClientIds} from '@utils/Hooks/useClientIds';

const buildAttempts = (...names) => {
  const {result} = renderHook(useClientIds);
  return names.map(name => result.current({name}));
};

test('an unchanged body is repeated exactly', () => {
  const [first, second] = buildAttempts('Saw', 'Saw');

  expect(second).toEqual(first);
});

test('a changed body gets a new id', () => {
  const [first, second] = buildAttempts('Saw', 'Mitre saw');

  expect(second.clientId).not.toBe(first.clientId);
});

test('a changed body replaces every earlier attempt', () => {
  const [first, second, third] = buildAttempts('Saw', 'Mitre saw', 'Saw');

  expect(third.replacedClientIds).toEqual([first.clientId, second.clientId]);
});
