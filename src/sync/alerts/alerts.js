import i18n from '@translations/i18n';

const MAX_SEPARATE_ALERT_COUNT = 3;

/**
 * One system notification. `keys` holds the `deduplicationKey` of each notification that it stands for.
 * @typedef {{id: string, title: string, body: string, data: Record<string, string>, keys: string[], showAtMs: number}} Alert
 */

const buildSingleAlert = (
  {deduplicationKey, title, body, kind, refEntity, refId, refCount},
  {userId, showAtMs},
) => ({
  id: deduplicationKey,
  keys: [deduplicationKey],
  title,
  body,
  data: {
    userId,
    kind,
    refEntity,
    refId,
    refCount: String(refCount),
    deduplicationKey,
  },
  showAtMs,
});

const buildSummaryAlert = (notifications, {userId, showAtMs}) => {
  const [{deduplicationKey, title, kind, refEntity}] = notifications;
  const count = notifications.reduce((sum, {refCount}) => sum + refCount, 0);
  const isSingleAssignmentKind = notifications.every(
    other => other.refEntity === 'assignment' && other.kind === kind,
  );
  return {
    id: `${deduplicationKey}:${count}`,
    keys: notifications.map(notification => notification.deduplicationKey),
    title: i18n.t(
      `notifications.summaries.${isSingleAssignmentKind ? kind : 'mixed'}`,
      {count},
    ),
    body: i18n.t('notifications.summaryBody', {title}),
    data: isSingleAssignmentKind
      ? {userId, kind, refEntity, refCount: String(count)}
      : {userId},
    showAtMs,
  };
};

/**
 * Returns the alerts for notifications that arrive together: one each, or one summary for more than three.
 * @param {{userId: string, showAtMs: number}} delivery
 * @returns {Alert[]}
 */
export const buildAlerts = (notifications, delivery) =>
  notifications.length > MAX_SEPARATE_ALERT_COUNT
    ? [buildSummaryAlert(notifications, delivery)]
    : notifications.map(notification =>
        buildSingleAlert(notification, delivery),
      );
