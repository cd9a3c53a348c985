import {EMPTY_CONDITION} from '@components/Condition/conditionScores';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {listRecordsByIds} from '@sync/queries/records';
import {useDraft} from '@utils/Hooks/useDraft';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {getPresetDueAt} from '@domain/loanDueDates';
import {buildLendEntries, createLendDraft} from '@domain/lendDraft';

/**
 * The draft of a handover, joined with the current state of its assets. Undefined while loading.
 * An approved `loanRequest` fixes the borrower and the due date.
 */
export const useHandover = ({assetId, loanRequest}) => {
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const {draft, submitDraft, ...draftState} = useDraft(
    `loan:${loanRequest?.id ?? assetId ?? 'new'}`,
    () => createLendDraft(assetId),
  );
  const assets = useLocalQuery(
    listRecordsByIds,
    'asset',
    draft?.assetIds ?? [],
  );
  const scoredAssets =
    useLocalQuery(
      listRecordsByIds,
      'asset',
      Object.keys(draft?.conditionsById ?? {}),
    ) ?? [];
  const timeZone = useSiteTimeZone(assets?.[0]?.siteId);
  if (!draft || !assets) {
    return undefined;
  }

  const buildItem = asset => ({
    id: asset.id,
    asset,
    condition: draft.conditionsById[asset.id] ?? EMPTY_CONDITION,
  });
  const items = assets.map(buildItem);
  const terms = {
    assetIds: assets.map(asset => asset.id),
    borrowerUserId: loanRequest?.borrowerUserId ?? draft.borrowerUserId,
    dueAt:
      loanRequest?.dueAt ?? draft.dueAt ?? getPresetDueAt('today', timeZone),
    issuedBy: isSupervisor ? user.id : loanRequest.decidedBy,
    loanRequestId: loanRequest?.id ?? null,
  };

  return {
    ...draftState,
    items,
    removedItems: scoredAssets
      .filter(asset => !terms.assetIds.includes(asset.id))
      .map(buildItem),
    terms,
    timeZone,
    hasEdits:
      JSON.stringify(draft) !== JSON.stringify(createLendDraft(assetId)),
    submitHandover: signature =>
      submitDraft(buildLendEntries(items, terms, signature), {
        isRefusalFinal: true,
      }),
  };
};
