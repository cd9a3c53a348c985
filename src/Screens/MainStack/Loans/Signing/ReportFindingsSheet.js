import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useAssetNames} from '@utils/Hooks/useAssetNames';
import {useCurrentStep} from './StepFlow';

/** Reports each Unserviceable score of the flow's draft as a blocking issue. `onReported` receives the asset ids. */
const ReportFindingsSheet = ({onReported, ...sheetProps}) => {
  const {t} = useTranslation();
  const {findings, reportFindings} = useCurrentStep().draftState;
  // Reporting empties `findings` while the sheet is still closing.
  const [reportedIds, setReportedIds] = useState([]);
  const assetIds =
    findings.length > 0
      ? findings.map(finding => finding.assetId)
      : reportedIds;
  const names = useAssetNames(assetIds);

  const confirmReport = () => {
    setReportedIds(assetIds);
    return reportFindings();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('loanFlow.reportTitle')}
      message={t('loanFlow.reportMessage', {names})}
      confirmLabel={t('loanFlow.reportConfirm')}
      onConfirm={confirmReport}
      onConfirmed={() => onReported?.(assetIds)}
    />
  );
};

export default ReportFindingsSheet;
