import {mergeListChanges, selectCorrections} from '@utils/formChanges';

/** The count and the unit are one value: "14" typed for days must not apply to another user's months. */
export const selectChangedSettings = (earlierVersions, settings) => {
  const changes = selectCorrections(earlierVersions, settings);
  const {intervalCount, intervalUnit} = settings;
  return changes.intervalCount || changes.intervalUnit
    ? {...changes, intervalCount, intervalUnit}
    : changes;
};

const getScheduleKey = ({
  templateId,
  intervalCount,
  intervalUnit,
  isUseBased,
  teamId,
} = {}) => [templateId, intervalCount, intervalUnit, isUseBased, teamId].join();

/** Like `mergeListChanges`, for default schedules, which have no ids. An edited primary schedule stays first. */
export const mergeScheduleLists = ({base, local, remote}) => {
  const schedules = mergeListChanges({base, local, remote}, getScheduleKey);
  const primaryKey = getScheduleKey(local[0]);
  if (primaryKey === getScheduleKey(base[0])) {
    return schedules;
  }
  const isPrimary = schedule => getScheduleKey(schedule) === primaryKey;
  return [
    ...schedules.filter(isPrimary),
    ...schedules.filter(schedule => !isPrimary(schedule)),
  ];
};
