import {formatAmount, formatShare} from '../formatMetrics';

/**
 * The three rates of `Schemas['PerformanceMetrics']`, each with the counts behind it.
 * A count's `query` makes the list endpoint of `entity` return exactly the counted rows.
 */
export const RATES = [
  {
    name: 'completionRate',
    numerator: 'doneCount',
    denominator: 'assignedCount',
    entity: 'assignment',
    describeCaveat: ({notYetDueCount}) =>
      notYetDueCount > 0 &&
      formatAmount('performance.notYetDue', notYetDueCount),
    counts: [
      {
        name: 'assigned',
        query: {isCancelled: false},
        getValue: metrics => metrics.assignedCount,
      },
      {
        name: 'done',
        query: {status: 'done'},
        getValue: metrics => metrics.doneCount,
      },
      {
        name: 'notDone',
        query: {isOpen: true},
        getValue: metrics => metrics.assignedCount - metrics.doneCount,
      },
    ],
  },
  {
    name: 'onTimeRate',
    numerator: 'onTimeCount',
    denominator: 'doneCount',
    entity: 'assignment',
    counts: [
      {
        name: 'onTime',
        query: {status: 'done', isCompletedLate: false},
        getValue: metrics => metrics.onTimeCount,
      },
      {
        name: 'late',
        query: {isCompletedLate: true},
        getValue: metrics => metrics.doneCount - metrics.onTimeCount,
      },
    ],
  },
  {
    name: 'failedItemRate',
    numerator: 'failedItemCount',
    denominator: 'assessedItemCount',
    entity: 'inspection',
    counts: [
      {
        name: 'inspections',
        query: {},
        getValue: metrics => metrics.inspectionCount,
      },
      {
        name: 'withFailedItems',
        query: {hasFailedItems: true},
        getValue: metrics => metrics.inspectionWithFailedItemCount,
      },
    ],
  },
];

/** Returns texts such as "18 of 20" and "2 not yet due", or none if the denominator is zero. */
export const listRateDetails = (rate, metrics) =>
  metrics[rate.name] === null
    ? []
    : [
        formatShare(metrics[rate.numerator], metrics[rate.denominator]),
        rate.describeCaveat?.(metrics),
      ].filter(Boolean);
