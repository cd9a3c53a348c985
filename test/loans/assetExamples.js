export const NOW_MS = Date.parse('2027-01-08T09:00:00Z');

export const buildSchedule = overrides => ({
  id: 'schedule',
  templateId: 'weekly',
  intervalCount: 7,
  intervalUnit: 'day',
  lastPassedAt: '2027-01-07T09:00:00Z',
  nextDueAt: '2027-01-14T09:00:00Z',
  dueReason: 'interval',
  ...overrides,
});

/** Without `overrides`, the asset has no restriction at `NOW_MS`. */
export const buildAsset = overrides => ({
  id: 'saw',
  name: 'Circular saw',
  assetTag: 'PT-008',
  status: 'available',
  loanDueAt: null,
  schedules: [buildSchedule()],
  openIssues: [],
  oneOffAssignments: [],
  ...overrides,
});
