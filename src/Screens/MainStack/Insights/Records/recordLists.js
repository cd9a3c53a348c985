import {
  useListCountedAssetsInfiniteQuery,
  useListCountedAssignmentsInfiniteQuery,
  useListCountedInspectionsInfiniteQuery,
  useListCountedLoansInfiniteQuery,
  useListIdleAssetsInfiniteQuery,
  useListOutagesInfiniteQuery,
  useListResolvedIssuesInfiniteQuery,
  useListWriteOffsInfiniteQuery,
} from '@api/insightsApi';
import {ROUTES} from '@constants/routeNames';
import InspectionListItem from '@screens/MainStack/Inspections/InspectionListItem';
import IssueListItem from '@screens/MainStack/Issues/IssueListItem';
import LoanListItem from '@screens/MainStack/Loans/LoanListItem';
import CountedAssignmentListItem from './CountedAssignmentListItem';
import LocalAssetListItem from './LocalAssetListItem';
import OutageListItem from './OutageListItem';

// `entity` names the prop through which `ListItem` receives its record.
const ASSET_ROWS = {
  entity: 'asset',
  ListItem: LocalAssetListItem,
  detailRoute: ROUTES.ASSET_DETAIL,
};
const LOAN_ROWS = {
  entity: 'loan',
  ListItem: LoanListItem,
  detailRoute: ROUTES.LOAN_RECORD,
};

export const RECORD_LISTS = {
  assets: {...ASSET_ROWS, useRecords: useListCountedAssetsInfiniteQuery},
  idleAssets: {...ASSET_ROWS, useRecords: useListIdleAssetsInfiniteQuery},
  outages: {
    ...ASSET_ROWS,
    ListItem: OutageListItem,
    useRecords: useListOutagesInfiniteQuery,
  },
  loans: {...LOAN_ROWS, useRecords: useListCountedLoansInfiniteQuery},
  writeOffs: {...LOAN_ROWS, useRecords: useListWriteOffsInfiniteQuery},
  assignments: {
    entity: 'assignment',
    ListItem: CountedAssignmentListItem,
    detailRoute: ROUTES.ASSIGNMENT_DETAIL,
    useRecords: useListCountedAssignmentsInfiniteQuery,
  },
  inspections: {
    entity: 'inspection',
    ListItem: InspectionListItem,
    detailRoute: ROUTES.INSPECTION_DETAIL,
    useRecords: useListCountedInspectionsInfiniteQuery,
  },
  resolvedIssues: {
    entity: 'issue',
    ListItem: IssueListItem,
    detailRoute: ROUTES.ISSUE_DETAIL,
    useRecords: useListResolvedIssuesInfiniteQuery,
  },
};
