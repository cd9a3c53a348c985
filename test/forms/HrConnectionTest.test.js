import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Formik} from 'formik';
import {createRef} from 'react';
import HrConnectionTest from '@screens/MainStack/Shifts/HrConnectionTest';

jest.mock('@api/hrApi', () => ({
  useTestHrConnectionMutation: () => [
    () => ({unwrap: async () => ({shiftCount: 3})}),
  ],
}));
jest.mock('@providers/ToastProvider', () => ({useToast: () => ({})}));
jest.mock('@providers/ThemeProvider', () => {
  const theme = require('@constants/themes').THEMES.light;
  return {useTheme: () => theme, useStyles: buildStyles => buildStyles(theme)};
});

const VALUES = {
  source: 'csv',
  url: 'https://hr.example/rota.csv',
  defaultSiteId: 'leeds',
};

/** Resolves to the ref of a form whose submission failed, and whose test then passed. */
const renderPassedTest = async () => {
  const formRef = createRef();
  render(
    <Formik
      innerRef={formRef}
      initialValues={VALUES}
      initialStatus={{error: {code: 'hr_unreachable'}}}
      onSubmit={jest.fn()}>
      <HrConnectionTest />
    </Formik>,
  );
  fireEvent.press(screen.getByRole('button'));
  await screen.findByText(/It works/);
  return formRef;
};

test('a test removes the error of the last submission', async () => {
  const formRef = await renderPassedTest();

  expect(formRef.current.status).toEqual({});
});

test('a submission removes the result of the last test', async () => {
  const formRef = await renderPassedTest();

  await act(() => formRef.current.submitForm());

  expect(screen.queryByText(/It works/)).toBeNull();
});
