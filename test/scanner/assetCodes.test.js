import {normalizeCode} from '@domain/assetCodes';
import {listAssetsByCode} from '@sync/queries/assetCodes';
import {openEmptyDatabase, storeAsset, storeRecord} from './support';

const ID = '4c487904-d2e7-41af-a8b2-3b1bf7be30ec';
let database;

const listMatchedIds = async text =>
  (await listAssetsByCode(database, normalizeCode(text))).map(({id}) => id);

beforeEach(async () => {
  database = await openEmptyDatabase();
  await storeAsset(database, ID, {
    assetTag: 'LD-012',
    serial: 'Sn-2044',
    barcodes: ['HIRE-77', '036000291452'],
  });
  await storeAsset(database, 'LD-013');
});

test.each([
  ['an app link', `kitproof://assets/${ID}`],
  ['a web link', `https://kitproof.example/a/${ID}`],
  ['a web link with a path prefix', `https://example.com/kitproof/a/${ID}`],
  ['a link in upper case', `HTTPS://KITPROOF.EXAMPLE/A/${ID.toUpperCase()}`],
  ['a barcode', 'HIRE-77'],
  ['a barcode with control characters', '\u001dHIRE-77\r\n'],
  ['a UPC-A barcode read as EAN-13', '0036000291452'],
  ['a tag in another case', 'ld-012'],
  ['a serial number in another case', 'SN-2044'],
])('%s matches its asset', async (_name, text) => {
  expect(await listMatchedIds(text)).toEqual([ID]);
});

test('part of a tag matches nothing', async () => {
  expect(await listMatchedIds('LD-01')).toEqual([]);
});

test('a code that is one asset’s tag and another’s serial number lists both', async () => {
  await storeAsset(database, 'LD-013', {serial: 'LD-012'});

  expect(await listMatchedIds('LD-012')).toEqual([ID, 'LD-013']);
});

test('a label matches only its asset, even if another has it as a barcode', async () => {
  await storeAsset(database, 'LD-013', {barcodes: [`kitproof://assets/${ID}`]});

  expect(await listMatchedIds(`kitproof://assets/${ID}`)).toEqual([ID]);
});

test('an archived asset matches', async () => {
  await storeAsset(database, 'LD-013', {status: 'archived'});

  expect(await listMatchedIds('LD-013')).toEqual(['LD-013']);
});

test('a removed barcode no longer matches', async () => {
  await storeAsset(database, ID, {barcodes: ['HIRE-78']});

  expect(await listMatchedIds('HIRE-77')).toEqual([]);
});

test('a deleted asset leaves no barcode rows', async () => {
  await storeRecord(database, 'asset', ID, null);

  expect(await database.selectRows('SELECT * FROM asset_barcodes')).toEqual([]);
});

test('the lookup reads each table by a full index key', async () => {
  const planner = {
    selectData: (sql, parameters) =>
      database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  };

  const steps = await listAssetsByCode(planner, 'HIRE-77');

  expect(
    steps
      .map(({detail}) => detail)
      .filter(detail => /^(SCAN|SEARCH)/.test(detail)),
  ).toEqual([
    expect.stringContaining('(entity=? AND id=?)'),
    expect.stringContaining('(barcode=?)'),
    expect.stringContaining('records_assets_by_tag (entity=? AND <expr>=?)'),
    expect.stringContaining('records_assets_by_serial (entity=? AND <expr>=?)'),
  ]);
});
