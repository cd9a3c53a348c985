import {formatAmount, formatShare} from '../formatMetrics';

/**
 * The three rates of `Schemas['PerformanceMetrics']`, each with the counts behind it.
 * A count's `filters` select its records from the entry `listName` of `RECORD_LISTS`.
 */
export const RATES = [
  {
    name: 'completionRate',
    numerator: 'doneCount',
    denominator: 'assignedCount',
    listName: 'assignments',
    describeCaveat: ({notYetDueCount}) =>
      notYetDueCount > 0 &&
      formatAmount('performance.notYetDue', notYetDueCount),
    counts: [
      {
        name: 'assigned',
        getValue: metrics => metrics.assignedCount,
      },
      {
        name: 'done',
        filters: {isDone: true},
        getValue: metrics => metrics.doneCount,
      },
      {
        name: 'missed',
        filters: {outcome: 'missed'},
        getValue: metrics =>
          metrics.assignedCount - metrics.doneCount - metrics.notYetDueCount,
      },
      {
        name: 'notYetDue',
        filters: {outcome: 'not_yet_due'},
        getValue: metrics => metrics.notYetDueCount,
      },
    ],
  },
  {
    name: 'onTimeRate',
    numerator: 'onTimeCount',
    denominator: 'doneCount',
    listName: 'assignments',
    counts: [
      {
        name: 'onTime',
        filters: {outcome: 'on_time'},
        getValue: metrics => metrics.onTimeCount,
      },
      {
        name: 'late',
        filters: {outcome: 'late'},
        getValue: metrics => metrics.doneCount - metrics.onTimeCount,
      },
    ],
  },
  {
    name: 'failedItemRate',
    numerator: 'failedItemCount',
    denominator: 'assessedItemCount',
    listName: 'inspections',
    counts: [
      {
        name: 'inspections',
        getValue: metrics => metrics.inspectionCount,
      },
      {
        name: 'withFailedItems',
        filters: {hasFailedItems: true},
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
