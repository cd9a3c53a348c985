import {listOwnPeriods} from '@domain/bookedPeriods';
import {EMPTY_CONDITION} from '@domain/inspectionRules';
import {
  buildLendEntries,
  buildLendItem,
  createLendDraft,
} from '@domain/lendDraft';
import {resolveDueAt} from '@domain/loanDueDates';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {listRecordsByIds} from '@sync/queries/records';
import {getCurrentTime} from '@utils/clock';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useDraft} from '@utils/Hooks/useDraft';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {useUserStates} from '@utils/Hooks/useUserRestrictions';

/** One query reads all, so that an issue or booking is never shown before its record has loaded. */
const getHandoverRecords = async (database, {assetIds, borrowerUserId}) => {
  // An empty result while the draft loads would return a restored flow to its first step.
  if (!assetIds) {
    return null;
  }
  const assets = await listRecordsByIds(database, 'asset', assetIds);
  const issueIds = assets
    .flatMap(asset => asset.openIssues ?? [])
    .map(issue => issue.id);
  return {
    assets,
    issues: await listRecordsByIds(database, 'issue', issueIds),
    borrowerRequests: borrowerUserId
      ? await listOpenLoanRequests(database, {borrowerUserId})
      : [],
  };
};

/** Omits each asset whose request was closed after the draft was saved. */
const selectAssetIds = ({assetIds}, bookingRequests) => {
  if (bookingRequests.length === 0) {
    return assetIds;
  }
  const bookedIds = bookingRequests.map(request => request.assetId);
  const selectedIds = bookedIds.filter(id => assetIds.includes(id));
  return selectedIds.length > 0 ? selectedIds : bookedIds;
};

/**
 * The draft of a handover, joined with the current state of its assets. Undefined while loading.
 * @param {{assetIds: string[], borrowerUserId: string}} options.initialValues those of a new draft
 * @param {object[]} options.bookingRequests the approved requests that fix the borrower and the due date, if any
 */
export const useHandover = ({draftKey, initialValues, bookingRequests}) => {
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const initialDraft = {...createLendDraft(), ...initialValues};
  const draftState = useDraft(draftKey, () => initialDraft);
  const {draft, submitDraft} = draftState;
  const [loanRequest] = bookingRequests;
  const findRequest = assetId =>
    bookingRequests.find(request => request.assetId === assetId);
  const borrowerUserId = loanRequest?.borrowerUserId ?? draft?.borrowerUserId;
  const records = useLocalQuery(getHandoverRecords, {
    assetIds: draft && selectAssetIds(draft, bookingRequests),
    borrowerUserId,
  });
  const timeZone = useSiteTimeZone(records?.assets[0]?.siteId);
  const getUserState = useUserStates();
  useCurrentMinute();
  if (!draft || !records) {
    return undefined;
  }

  const at = getCurrentTime();
  const chosenDueAt = loanRequest?.dueAt ?? draft.dueAt;
  const dueAt = resolveDueAt(chosenDueAt, {at, timeZone});
  const items = records.assets.map(asset =>
    buildLendItem(asset, {
      condition: draft.conditionsById[asset.id] ?? EMPTY_CONDITION,
      issues: records.issues,
      at,
      user: borrowerUserId ? getUserState(asset, borrowerUserId) : undefined,
      loanRequest: findRequest(asset.id),
      intendedLoan: {
        until: Date.parse(dueAt),
        ownPeriods: listOwnPeriods(records.borrowerRequests, asset.id),
      },
      overriddenPeriods: draft.overriddenPeriodsById?.[asset.id],
    }),
  );
  const terms = {
    assetIds: items.map(item => item.id),
    borrowerUserId,
    dueAt,
    issuedBy: isSupervisor ? user.id : loanRequest.decidedBy,
  };

  const submitHandover = signature => {
    const entries = buildLendEntries(items, {...terms, timeZone}, signature);
    return submitDraft(entries, {isRefusalFinal: true});
  };

  return {
    draftState,
    items,
    terms,
    timeZone,
    loanRequest,
    bookingRequests,
    hasDueTimePassed: Boolean(chosenDueAt) && chosenDueAt !== dueAt,
    hasEdits: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    submitHandover,
    /** Ends the draft without a loan. Unlike discarding it, this reports its findings. */
    cancelHandover: () => submitDraft([]),
  };
};
