/**
 * A finding is the part of an unsubmitted draft that says that an asset is unsafe.
 * @typedef {{assetId: string, reason: string, photoKeys: string[]}} Finding
 */
import {MAX_PHOTO_COUNT, MAX_TEXT_LENGTH} from '@constants/limits';
import i18n from '@translations/i18n';
import {joinLines} from '@utils/text';
import {
  isDraftBlocking,
  isItemFailed,
  listAnsweredItems,
  UNSERVICEABLE_SCORE,
} from './inspectionRules';
import {buildIssueEntry, createIssueDraft} from './issueDraft';
import {listUnserviceableFindings, removeFindings} from './loanRules';

const describeFailedItem = ({item, answer}) =>
  i18n.t('findings.failedItem', {label: item.label, note: answer.note}).trim();

/** The finding names every failed item, because reporting it deletes the draft. */
const listInspectionFindings = draft => {
  if (!isDraftBlocking(draft)) {
    return [];
  }
  const {assetId, condition} = draft;
  const failedItems = listAnsweredItems(draft).filter(({item, answer}) =>
    isItemFailed(item, answer.value),
  );
  const reason = joinLines(
    condition.score === UNSERVICEABLE_SCORE &&
      i18n.t('condition.unserviceableReason'),
    ...failedItems.map(describeFailedItem),
  );
  const photoKeys = [
    ...failedItems.flatMap(({answer}) => answer.photoKeys),
    ...condition.photoKeys,
  ];
  return [{assetId, reason, photoKeys}];
};

const listIssueFindings = ({assetId, severity, description, photoKeys}) => {
  if (!assetId || severity !== 'critical') {
    return [];
  }
  const reason = description.trim() || i18n.t('findings.undescribedIssue');
  return [{assetId, reason, photoKeys}];
};

const FINDING_LISTERS_BY_KIND = {
  inspection: listInspectionFindings,
  issue: listIssueFindings,
  loan: listUnserviceableFindings,
  loanReturn: listUnserviceableFindings,
};
const MULTI_ASSET_KINDS = ['loan', 'loanReturn'];

/** A draft key is `<kind>:<id>`. */
const getDraftKind = draftKey => draftKey.split(':')[0];

/** @returns {Finding[]} */
export const listDraftFindings = (draftKey, draft) => {
  const listFindings = FINDING_LISTERS_BY_KIND[getDraftKind(draftKey)];
  return draft && listFindings ? listFindings(draft) : [];
};

/** Returns what remains of `draft` once its findings are reported: its other assets, or null. */
export const removeDraftFindings = (draftKey, draft) => {
  if (!MULTI_ASSET_KINDS.includes(getDraftKind(draftKey))) {
    return null;
  }
  const findings = listDraftFindings(draftKey, draft);
  return removeFindings(
    draft,
    findings.map(finding => finding.assetId),
  );
};

/** Returns the outbox entry that reports `finding` as a critical issue. */
export const buildFindingEntry = (
  {assetId, reason, photoKeys},
  {siteId, reportedBy},
) =>
  buildIssueEntry(
    {
      ...createIssueDraft(assetId),
      severity: 'critical',
      description: reason.slice(0, MAX_TEXT_LENGTH),
      photoKeys: photoKeys.slice(0, MAX_PHOTO_COUNT),
    },
    {siteId, reportedBy},
  );
