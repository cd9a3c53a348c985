import {launchPhoneApp, openRoute} from './support/phoneApp';
import {screen} from '@testing-library/react-native';
import {FEATURE_ROUTES} from '@navigations/routes';
import {hasRole} from '@utils/roles';
import {SAMPLE_ID} from '../fakes/sampleApi';

const DEFAULT_PARAMS = {id: SAMPLE_ID, assetId: SAMPLE_ID};
const PERIOD = {startDate: '2030-06-01', endDate: '2030-06-14'};
const PARAMS_BY_ROUTE = {
  MetricRecords: {listName: 'inspections', title: 'Checks', query: PERIOD},
  CertificateRequirementForm: {categoryId: SAMPLE_ID},
  BulkAssetEdit: {assetIds: [SAMPLE_ID]},
  BulkAssetResult: {
    operation: 'archive',
    acceptedCount: 1,
    refusals: [{code: 'asset_on_loan', assetIds: [SAMPLE_ID]}],
  },
  ImportFile: {kind: 'assets'},
  PerformanceDetail: {id: SAMPLE_ID, scope: PERIOD},
  ScanAssets: {assetIds: [SAMPLE_ID]},
  RunStocktake: {siteId: SAMPLE_ID, location: ''},
  ShiftForm: {shift: {day: '2030-06-14'}},
};

/** A browser draws such text, where the native renderer reports an error. */
const listTextOutsideText = node =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? [child] : listTextOutsideText(child),
      );

test.each([
  ['an Admin on a phone, with every field set', {role: 'admin'}],
  [
    'an Admin on a tablet, with nulls and zeros',
    {role: 'admin', width: 1180, isSparse: true},
  ],
  ['Staff on a phone, with nulls and zeros', {role: 'staff', isSparse: true}],
])('every route renders for %s', async (_description, options) => {
  const logError = jest.spyOn(console, 'error').mockClear();
  await launchPhoneApp(options);

  for (const route of FEATURE_ROUTES.filter(({minimumRole}) =>
    hasRole(options, minimumRole),
  )) {
    await openRoute(route, PARAMS_BY_ROUTE[route.name] ?? DEFAULT_PARAMS);

    expect({
      name: route.name,
      isMounted: screen.UNSAFE_queryAllByType(route.getComponent()).length > 0,
      isLoading: screen.queryAllByLabelText('Loading…').length > 0,
      textOutsideText: listTextOutsideText(screen.toJSON()),
      consoleErrors: logError.mock.calls,
    }).toEqual({
      name: route.name,
      isMounted: true,
      isLoading: false,
      textOutsideText: [],
      consoleErrors: [],
    });
  }
});
