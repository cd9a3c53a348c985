import {v4 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import {MAX_PHOTO_COUNT, MAX_TEXT_LENGTH} from '@constants/limits';
import i18n from '@translations/i18n';
import {getCurrentTimestamp} from '@utils/clock';
import {defineRequiredChoice, defineRequiredText} from '@utils/validation';
import {
  buildBlockOverlay,
  buildCreateOverlay,
  buildOperationOverlay,
} from './overlays';

export const ISSUE_SCHEMA = object({
  assetId: string().required(i18n.t('reportIssue.assetRequired')),
  severity: defineRequiredChoice(),
  description: defineRequiredText(MAX_TEXT_LENGTH),
});

/** Without `id`, returns the key of the report that was started without an asset. */
export const getIssueDraftKey = (id = 'new') => `issue:${id}`;

/**
 * Returns the key of the unfinished report about `assetId`, or an unused key. The user can change
 * the asset of a report, so a draft is matched by its content and never by its key.
 * @param {{key: string, draft: object}[]} storedDrafts
 */
export const chooseIssueDraftKey = (storedDrafts, assetId) => {
  if (!assetId) {
    return getIssueDraftKey();
  }
  const storedDraft = storedDrafts.find(({draft}) => draft.assetId === assetId);
  return storedDraft?.key ?? getIssueDraftKey(generateUuid());
};

export const createIssueDraft = (assetId = '') => ({
  id: generateUuid(),
  assetId,
  severity: '',
  description: '',
  photoKeys: [],
});

export const hasIssueContent = ({severity, description, photoKeys = []}) =>
  Boolean(severity || description) || photoKeys.length > 0;

/** Adds what another screen supplied to `draft`, keeping whatever the user has already entered. */
export const applyPrefill = (
  draft,
  {assetId = '', severity = '', description = '', photoKeys = []},
) => ({
  ...draft,
  assetId: assetId || draft.assetId,
  severity: severity === 'critical' ? severity : draft.severity || severity,
  description: draft.description.includes(description)
    ? draft.description
    : `${draft.description}\n${description}`.trim(),
  photoKeys: [...new Set([...draft.photoKeys, ...photoKeys])].slice(
    0,
    MAX_PHOTO_COUNT,
  ),
});

/** Shows an unsent `issue` in the issue lists and among the open issues of its asset. */
export const buildIssueOverlays = issue => [
  buildCreateOverlay('issue', {...issue, status: 'open'}),
  buildOperationOverlay(issue.assetId, {
    type: 'addOpenIssue',
    issueId: issue.id,
    isBlocking: issue.isBlocking,
  }),
];

/** @returns {import('@sync/outboxStore').NewOutboxEntry} */
export const buildIssueEntry = (draft, {siteId, reportedBy}) => {
  const {id, assetId, severity, photoKeys} = draft;
  const description = draft.description.trim();
  const reportedAt = getCurrentTimestamp();
  const isBlocking = severity === 'critical';
  const body = {assetId, severity, description, photoKeys, reportedAt};
  const overlays = buildIssueOverlays({
    ...body,
    id,
    siteId,
    reportedBy,
    isBlocking,
  });
  if (isBlocking) {
    overlays.push(
      buildBlockOverlay(assetId, {reason: description, blockedAt: reportedAt}),
    );
  }
  return {
    id,
    kind: 'issue',
    assetId,
    url: '/issues',
    body,
    mediaKeys: photoKeys,
    overlays,
  };
};
