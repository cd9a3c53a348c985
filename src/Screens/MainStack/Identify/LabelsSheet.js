import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {useLabelExport} from './useLabelExport';

/** Exports the QR labels of all assets, or of one site's. */
const LabelsSheet = sheetProps => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const exportLabels = useLabelExport();

  const siteActions = sites.map(site => ({
    icon: 'map-marker-outline',
    label: site.name,
    onPress: () => exportLabels(site.name, {siteId: site.id}),
  }));

  return (
    <MenuSheet
      {...sheetProps}
      title={t('labels.title')}
      actions={[
        {
          icon: 'toolbox-outline',
          label: t('labels.allAssets'),
          onPress: () => exportLabels('all'),
        },
        ...(sites.length > 1 ? siteActions : []),
      ]}>
      <AppText variant="secondary">{t('labels.hint')}</AppText>
    </MenuSheet>
  );
};

export default LabelsSheet;
