import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useGetImportProgressQuery} from '@api/importsApi';
import Card from '@components/Cards/Card';
import ListRow from '@components/Cards/ListRow';
import ProgressBar from '@components/States/ProgressBar';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import StepLayout from './StepLayout';

const POLLING_INTERVAL_MS = 500;

const ImportProgress = ({flow}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {currentData: serverProgress} = useGetImportProgressQuery(
    flow.progress.progressId ?? skipToken,
    {pollingInterval: POLLING_INTERVAL_MS},
  );
  const {stage, rowCount, fraction} = serverProgress ?? flow.progress;
  const isMeasured = fraction !== undefined;
  const label = t(`imports.stages.${stage}`, {count: rowCount});
  useAnnouncement(label);

  return (
    <StepLayout flow={{...flow, error: null}}>
      <Card>
        <ListRow
          leading={
            <ActivityIndicator aria-hidden size="large" color={colors.link} />
          }
          title={label}
          subtitle={t(`imports.stageHints.${stage}`)}
          trailing={
            isMeasured && (
              <AppText variant="section">{`${Math.round(100 * fraction)}%`}</AppText>
            )
          }
        />
        {isMeasured && <ProgressBar fraction={fraction} label={label} />}
      </Card>
    </StepLayout>
  );
};

export default ImportProgress;
