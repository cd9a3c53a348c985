test('the route table loads no screen', () => {
  const loadLayout = jest.fn();
  jest.doMock('@components/Layout/ScreenLayout', loadLayout);

  require('@navigations/routes');

  expect(loadLayout).not.toHaveBeenCalled();
});
