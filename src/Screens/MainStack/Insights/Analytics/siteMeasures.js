import {joinDetails} from '@utils/text';
import {formatDuration, formatRate, formatShare} from '../formatMetrics';

const buildShareBar = (count, totalCount) =>
  totalCount === 0
    ? {value: 0, valueText: formatRate(null)}
    : {
        value: count / totalCount,
        valueText: joinDetails(
          formatShare(count, totalCount),
          formatRate(count / totalCount),
        ),
      };

/**
 * What sites are compared by. `buildBar` takes a `Schemas['SiteMetrics']`.
 * `listName` and `filters` select the records that a bar counts.
 */
export const SITE_MEASURES = {
  missed: {
    buildBar: site => buildShareBar(site.missedCount, site.assignedCount),
    listName: 'assignments',
    filters: {outcome: 'missed'},
  },
  failed: {
    buildBar: site => buildShareBar(site.failedCount, site.inspectionCount),
    listName: 'inspections',
    filters: {result: 'fail'},
  },
  checkRequired: {
    buildBar: site => buildShareBar(site.checkRequiredCount, site.assetCount),
    listName: 'assets',
    filters: {readiness: 'check_required'},
  },
  blocked: {
    buildBar: site => buildShareBar(site.blockedCount, site.assetCount),
    listName: 'assets',
    filters: {readiness: 'blocked'},
  },
  downtime: {
    buildBar: ({downtime: {hours}}) => ({
      value: hours,
      valueText: formatDuration(hours),
    }),
    listName: 'outages',
  },
};
