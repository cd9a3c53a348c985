import {EMPTY_CONDITION} from '@domain/inspectionRules';
import {
  buildLendEntries,
  buildLendItem,
  createLendDraft,
} from '@domain/lendDraft';
import {getPresetDueAt} from '@domain/loanDueDates';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {listRecordsByIds} from '@sync/queries/records';
import {getCurrentTime} from '@utils/clock';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useDraft} from '@utils/Hooks/useDraft';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {useUserStates} from '@utils/Hooks/useUserRestrictions';

/** One query reads both, so that an issue is never shown before its description has loaded. */
const getAssetsAndIssues = async (database, assetIds) => {
  const assets = await listRecordsByIds(database, 'asset', assetIds);
  const issueIds = assets
    .flatMap(asset => asset.openIssues ?? [])
    .map(issue => issue.id);
  return {assets, issues: await listRecordsByIds(database, 'issue', issueIds)};
};

/**
 * The draft of a handover, joined with the current state of its assets. Undefined while loading.
 * A new draft starts with `assetId`. An approved `loanRequest` fixes the borrower and the due date.
 */
export const useHandover = ({draftKey, assetId, loanRequest}) => {
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const draftState = useDraft(draftKey, () => createLendDraft(assetId));
  const {draft, submitDraft} = draftState;
  const {assets, issues} =
    useLocalQuery(getAssetsAndIssues, draft?.assetIds ?? []) ?? {};
  const timeZone = useSiteTimeZone(assets?.[0]?.siteId);
  const getUserState = useUserStates();
  useCurrentMinute();
  if (!draft || !assets) {
    return undefined;
  }

  const at = getCurrentTime();
  const borrowerUserId = loanRequest?.borrowerUserId ?? draft.borrowerUserId;
  const items = assets.map(asset =>
    buildLendItem(asset, {
      condition: draft.conditionsById[asset.id] ?? EMPTY_CONDITION,
      issues,
      at,
      user: borrowerUserId ? getUserState(asset, borrowerUserId) : undefined,
    }),
  );
  const terms = {
    assetIds: assets.map(asset => asset.id),
    borrowerUserId,
    dueAt:
      loanRequest?.dueAt ?? draft.dueAt ?? getPresetDueAt('today', timeZone),
    issuedBy: isSupervisor ? user.id : loanRequest.decidedBy,
    loanRequestId: loanRequest?.id ?? null,
  };

  return {
    draftState,
    items,
    terms,
    timeZone,
    hasEdits:
      JSON.stringify(draft) !== JSON.stringify(createLendDraft(assetId)),
    submitHandover: signature =>
      submitDraft(buildLendEntries(items, terms, signature), {
        isRefusalFinal: true,
      }),
    /** Ends the draft without a loan. Unlike discarding it, this reports its findings. */
    cancelHandover: () => submitDraft([]),
  };
};
