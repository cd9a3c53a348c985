import {v4 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import {MAX_PHOTO_COUNT, MAX_TEXT_LENGTH} from '@constants/limits';
import {buildBlockOverlay, buildCreateOverlay} from './overlays';
import i18n from '@translations/i18n';
import {defineRequiredChoice, defineRequiredText} from '@utils/validation';

export const ISSUE_SCHEMA = object({
  assetId: string().required(i18n.t('reportIssue.assetRequired')),
  severity: defineRequiredChoice(),
  description: defineRequiredText(MAX_TEXT_LENGTH),
});

export const getIssueDraftKey = (assetId = 'new') => `issue:${assetId}`;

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

/** @returns {import('@sync/outboxStore').NewOutboxEntry} */
export const buildIssueEntry = (draft, {siteId, reportedBy}) => {
  const {id, assetId, severity, photoKeys} = draft;
  const description = draft.description.trim();
  const reportedAt = new Date().toISOString();
  const isBlocking = severity === 'critical';
  const body = {assetId, severity, description, photoKeys, reportedAt};
  const overlays = [
    buildCreateOverlay('issue', {
      ...body,
      id,
      siteId,
      reportedBy,
      isBlocking,
      status: 'open',
    }),
  ];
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
