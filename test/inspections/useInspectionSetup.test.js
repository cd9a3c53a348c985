import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AccountContext} from '@providers/AccountContext';
import {useInspectionSetup} from '@screens/MainStack/Inspections/useInspectionSetup';
import {
  ASSET,
  createDatabase,
  storeRecords,
  storeTombstone,
  USER,
} from '../assignments/support';

const openInspection = async () => {
  const database = await createDatabase([]);
  await storeRecords(database, 'template', [
    {id: 'tools', version: 1},
    {id: 'saws', version: 1},
  ]);
  const context = {user: USER, account: {syncEngine: {database}}};
  const {result} = await renderHook(
    () => useInspectionSetup({assetId: ASSET.id}),
    {
      wrapper: ({children}) => (
        <AccountContext value={context}>{children}</AccountContext>
      ),
    },
  );
  const waitForAssetName = name =>
    waitFor(() => expect(result.current.asset.name).toBe(name), {
      timeout: 30000,
    });
  const editAsset = async changes => {
    await act(() =>
      storeRecords(database, 'asset', [
        {...ASSET, name: 'Mitre saw', ...changes},
      ]),
    );
    await waitForAssetName('Mitre saw');
  };
  await waitForAssetName(ASSET.name);
  return {database, result, editAsset, waitForAssetName};
};

test('an open inspection keeps its template when the asset is given another', async () => {
  const {result, editAsset} = await openInspection();

  await editAsset({templateId: 'saws'});

  expect(result.current.checklist.templateId).toBe('tools');
});

test('an open inspection falls back to its initial asset when the asset is deleted', async () => {
  const {database, result, editAsset, waitForAssetName} =
    await openInspection();
  await editAsset();

  await act(() => storeTombstone(database, 'asset', ASSET.id));

  await waitForAssetName('Circular saw');
  expect(result.current.checklist.templateId).toBe('tools');
});
