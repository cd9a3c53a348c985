import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import SelectionScanner from '@components/Scanner/SelectionScanner';
import RemovedItemsWarning from '../Signing/RemovedItemsWarning';
import StepLayout from '../Signing/StepLayout';

const ScanStep = ({handover, onContinue}) => {
  const {t} = useTranslation();
  const {assetIds} = handover.terms;
  const {updateDraft} = handover.draftState;
  const updateAssetIds = useCallback(
    update => updateDraft(draft => ({assetIds: update(draft.assetIds)})),
    [updateDraft],
  );

  return (
    <StepLayout
      action={{
        label: t('scanner.continueWith', {count: assetIds.length}),
        disabledReason: assetIds.length === 0 && t('scanner.itemRequired'),
        onPress: onContinue,
      }}>
      <SelectionScanner isForLoan assetIds={assetIds} onChange={updateAssetIds}>
        <RemovedItemsWarning />
      </SelectionScanner>
    </StepLayout>
  );
};

export default ScanStep;
