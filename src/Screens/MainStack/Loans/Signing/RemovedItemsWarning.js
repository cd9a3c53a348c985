import {useTranslation} from 'react-i18next';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {useAssetNames} from '@utils/Hooks/useAssetNames';
import {useSheet} from '@utils/Hooks/useSheet';
import ReportFindingsSheet from './ReportFindingsSheet';
import {useCurrentStep} from './StepFlow';

/** Offers to report the assets that were scored Unserviceable and are no longer items of the flow. */
const RemovedItemsWarning = () => {
  const {t} = useTranslation();
  const {assetIds, draftState} = useCurrentStep();
  const reportSheet = useSheet();
  const names = useAssetNames(
    draftState.findings
      .map(finding => finding.assetId)
      .filter(assetId => !assetIds.includes(assetId)),
  );
  return (
    <>
      {Boolean(names) && (
        <DoNotUseBanner
          message={t('loanFlow.removedFindings', {names})}
          action={{label: t('findings.report'), onPress: reportSheet.openSheet}}
        />
      )}
      <ReportFindingsSheet {...reportSheet.props} />
    </>
  );
};

export default RemovedItemsWarning;
