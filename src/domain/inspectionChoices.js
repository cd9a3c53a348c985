/**
 * Returns the `{templateId, schedule, isStarted}` of each inspection that "Start check" can open:
 * those that have a draft, and those that `restrictions` require. With neither, it is the primary one.
 * @param {string[]} options.startedTemplateIds those of the asset's drafts on this device
 */
export const listInspectionChoices = (
  asset,
  {restrictions, startedTemplateIds},
) => {
  const {schedules = [], oneOffAssignments = []} = asset;
  const requirements = [...schedules, ...oneOffAssignments].filter(({id}) =>
    restrictions.some(({refId}) => refId === id),
  );
  const templateIds = new Set([
    ...startedTemplateIds,
    ...requirements.map(({templateId}) => templateId),
  ]);
  return (templateIds.size > 0 ? [...templateIds] : [asset.templateId]).map(
    templateId => ({
      templateId,
      schedule: schedules.find(schedule => schedule.templateId === templateId),
      isStarted: startedTemplateIds.includes(templateId),
    }),
  );
};
