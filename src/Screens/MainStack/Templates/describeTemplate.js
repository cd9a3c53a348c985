import i18n from '@translations/i18n';
import {joinDetails} from '@utils/text';

/** "Version 2 · 7 items · 3 assets" */
export const describeTemplate = ({version, items}, assetCount) =>
  joinDetails(
    i18n.t('templates.version', {version}),
    i18n.t('templates.itemCount', {count: items.length}),
    assetCount > 0 && i18n.t('templates.assetCount', {count: assetCount}),
  );
