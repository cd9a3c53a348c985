import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {completePickRequest} from '@components/Assets/pickRequests';
import ActionButton from '@components/Buttons/ActionButton';
import SelectionScanner from '@components/Scanner/SelectionScanner';
import IdentifyLayout from './IdentifyLayout';

/** Edits the selection of the form that called `usePickByCamera`. Each change reaches the form at once. */
const ScanAssets = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  const [assetIds, setAssetIds] = useState(params.assetIds);

  useEffect(() => {
    if (assetIds !== params.assetIds) {
      completePickRequest(params.pickRequestId, assetIds);
    }
  }, [assetIds, params]);

  return (
    <IdentifyLayout
      title={t('routes.ScanAssets')}
      footer={
        <ActionButton
          label={t('scanner.continueWith', {count: assetIds.length})}
          onPress={navigation.goBack}
        />
      }>
      <SelectionScanner
        assetIds={assetIds}
        isForLoan={params.isForLoan}
        maxCount={params.maxCount}
        onChange={setAssetIds}
      />
    </IdentifyLayout>
  );
};

export default ScanAssets;
