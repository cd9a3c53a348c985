import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import assets from './en/assets.json';
import assignments from './en/assignments.json';
import audit from './en/audit.json';
import auth from './en/auth.json';
import backups from './en/backups.json';
import bookings from './en/bookings.json';
import categories from './en/categories.json';
import certificates from './en/certificates.json';
import common from './en/common.json';
import condition from './en/condition.json';
import custody from './en/custody.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import expiries from './en/expiries.json';
import home from './en/home.json';
import identify from './en/identify.json';
import imports from './en/imports.json';
import insights from './en/insights.json';
import inspections from './en/inspections.json';
import inventory from './en/inventory.json';
import issues from './en/issues.json';
import labels from './en/labels.json';
import loans from './en/loans.json';
import more from './en/more.json';
import notifications from './en/notifications.json';
import organisation from './en/organisation.json';
import people from './en/people.json';
import privacy from './en/privacy.json';
import qualifications from './en/qualifications.json';
import recordTypes from './en/recordTypes.json';
import register from './en/register.json';
import reports from './en/reports.json';
import rounds from './en/rounds.json';
import schedules from './en/schedules.json';
import settings from './en/settings.json';
import shifts from './en/shifts.json';
import sync from './en/sync.json';
import templates from './en/templates.json';

const BUNDLES = [
  assets,
  assignments,
  audit,
  auth,
  backups,
  bookings,
  categories,
  certificates,
  common,
  condition,
  custody,
  documents,
  errors,
  expiries,
  home,
  identify,
  imports,
  insights,
  inspections,
  inventory,
  issues,
  labels,
  loans,
  more,
  notifications,
  organisation,
  people,
  privacy,
  qualifications,
  recordTypes,
  register,
  reports,
  rounds,
  schedules,
  settings,
  shifts,
  sync,
  templates,
];

const i18n = createInstance();
i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  // React Native renders strings as text, so escaping would show entities to users.
  interpolation: {escapeValue: false},
});

// Bundles are merged deeply, so each feature adds its own `errors`, `routes` and `outboxKinds`.
// Without `skipCopy`, each launch would serialise and parse all of the text.
BUNDLES.forEach(bundle =>
  i18n.addResourceBundle('en', 'translation', bundle, true, false, {
    skipCopy: true,
  }),
);

export default i18n;
