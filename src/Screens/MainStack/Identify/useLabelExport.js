import {useTranslation} from 'react-i18next';
import {useToast} from '@providers/ToastProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';

/** Returns `exportLabels(fileNameSuffix, filter)`. `filter` is `{siteId}`, `{assetId}`, or absent for all assets. */
export const useLabelExport = () => {
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const {exportFile} = useFileExport();

  return (fileNameSuffix, filter) => {
    showNotice(t('labels.preparing'));
    exportFile({
      url: '/assets/labels.pdf',
      params: filter,
      fileName: `kitproof-labels-${fileNameSuffix}.pdf`,
    });
  };
};
