import {formatAmount, formatShare} from '../formatFigures';

/**
 * The three rates of `Schemas['PerformanceFigures']`, each with the counts behind it.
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
        getValue: figures => figures.assignedCount,
      },
      {
        name: 'done',
        query: {status: 'done'},
        getValue: figures => figures.doneCount,
      },
      {
        name: 'notDone',
        query: {isOpen: true},
        getValue: figures => figures.assignedCount - figures.doneCount,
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
        getValue: figures => figures.onTimeCount,
      },
      {
        name: 'late',
        query: {isCompletedLate: true},
        getValue: figures => figures.doneCount - figures.onTimeCount,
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
        getValue: figures => figures.inspectionCount,
      },
      {
        name: 'withFailedItems',
        query: {hasFailedItems: true},
        getValue: figures => figures.inspectionWithFailedItemCount,
      },
    ],
  },
];

/** Returns texts such as "18 of 20" and "2 not yet due", or none if the denominator is zero. */
export const listRateDetails = (rate, figures) =>
  figures[rate.name] === null
    ? []
    : [
        formatShare(figures[rate.numerator], figures[rate.denominator]),
        rate.describeCaveat?.(figures),
      ].filter(Boolean);
