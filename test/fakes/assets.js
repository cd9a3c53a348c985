/** An asset as the server sends it. By default it passed on 10 June 2030 and is in date for a week. */

export const buildSchedule = overrides => ({
  id: 'schedule-1',
  templateId: 'template-1',
  intervalCount: 7,
  intervalUnit: 'day',
  lastPassedAt: '2030-06-10T08:00:00Z',
  nextDueAt: '2030-06-17T08:00:00Z',
  dueReason: 'interval',
  ...overrides,
});

export const buildAsset = overrides => ({
  id: 'asset-1',
  status: 'available',
  schedules: [buildSchedule()],
  openIssues: [],
  oneOffAssignments: [],
  ...overrides,
});
