import AssetPreviewRow from './AssetPreviewRow';
import ShiftOptionsSection from './ShiftOptionsSection';
import ShiftPreviewRow from './ShiftPreviewRow';
import UserOptionsSection from './UserOptionsSection';
import UserPreviewRow from './UserPreviewRow';

/**
 * What differs between the importers. `entity` is the sync entity that the import stores, and `defaults`
 * lists the options that stand in for missing cells. An optional `OptionsSection` is shown on the review step.
 */
export const IMPORT_KINDS = {
  assets: {
    entity: 'asset',
    defaults: ['site', 'schedule'],
    PreviewRow: AssetPreviewRow,
  },
  shifts: {
    entity: 'shift',
    defaults: ['site'],
    PreviewRow: ShiftPreviewRow,
    OptionsSection: ShiftOptionsSection,
  },
  users: {
    entity: 'user',
    defaults: [],
    PreviewRow: UserPreviewRow,
    OptionsSection: UserOptionsSection,
  },
};
