/** The server's entities, grouped as users think of them. */
export const AUDIT_KINDS = {
  checks: {entities: ['inspection'], icon: 'clipboard-check-outline'},
  assignments: {entities: ['assignment'], icon: 'clipboard-account-outline'},
  issues: {entities: ['issue'], icon: 'alert-outline'},
  loans: {
    entities: ['loan', 'loanRequest', 'loanReturn'],
    icon: 'swap-horizontal',
  },
  assets: {
    entities: [
      'asset',
      'category',
      'schedule',
      'missingReport',
      'stocktake',
      'transfer',
    ],
    icon: 'toolbox-outline',
  },
  certificates: {
    entities: ['certificate', 'certificateType'],
    icon: 'certificate-outline',
  },
  notes: {entities: ['annotation'], icon: 'note-text-outline'},
  templates: {
    entities: ['template', 'templateVersion'],
    icon: 'format-list-checks',
  },
  people: {
    entities: [
      'user',
      'team',
      'dataRequest',
      'qualification',
      'qualificationType',
    ],
    icon: 'account-outline',
  },
  shifts: {entities: ['shift', 'hrConnection'], icon: 'calendar-clock'},
  organisation: {
    entities: ['organisation', 'site', 'importMapping', 'apiKey'],
    icon: 'domain',
  },
  media: {entities: ['media'], icon: 'image-outline'},
};

export const getEntityIcon = entity =>
  Object.values(AUDIT_KINDS).find(kind => kind.entities.includes(entity))
    ?.icon ?? 'history';

/** Without a kind, entries that only accompany another, such as uploads, are left out. */
export const buildKindParams = kind =>
  kind ? {entity: AUDIT_KINDS[kind].entities.join(',')} : {isSecondary: false};
