import {act, renderHook} from '@testing-library/react-native';
import {useSheetState} from '@utils/Hooks/useSheet';

test('a reopened sheet has lost its cancelled choice', () => {
  const {result, rerender} = renderHook(isOpen => useSheetState(isOpen, ''), {
    initialProps: true,
  });
  const [, setChoice] = result.current;
  act(() => setChoice('sam'));
  rerender(false);

  rerender(true);

  expect(result.current[0]).toBe('');
});
