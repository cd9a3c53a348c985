import {useState} from 'react';
import {usePreviewCategoryMutation} from '@api/categoriesApi';
import {useSheet} from '@utils/Hooks/useSheet';

/**
 * `confirmSchedules` asks the user about the assets that new default schedules affect, through a
 * `SchedulePreviewSheet` with `sheetProps`. It resolves to `{resetsAssets}`, or to null if the user cancels.
 */
export const useSchedulePreview = categoryId => {
  const [previewCategory] = usePreviewCategoryMutation();
  const [request, setRequest] = useState(null);
  const sheet = useSheet();

  const confirmSchedules = async schedules => {
    const preview = await previewCategory({id: categoryId, schedules}).unwrap();
    if (preview.affectedAssetCount === 0 && preview.differingAssetCount === 0) {
      return {resetsAssets: false};
    }
    return new Promise(resolve => {
      setRequest({preview, resolve});
      sheet.openSheet();
    });
  };

  const closeSheet = () => {
    // After a confirmation the promise is already settled, so this has no effect.
    request.resolve(null);
    sheet.closeSheet();
  };

  return {
    confirmSchedules,
    sheetProps: request && {
      ...sheet.props,
      preview: request.preview,
      onConfirm: request.resolve,
      onClose: closeSheet,
    },
  };
};
