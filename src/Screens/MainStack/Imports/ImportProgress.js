import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useGetImportProgressQuery} from '@api/importsApi';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import CurrentStageRow from './CurrentStageRow';
import StepLayout from './StepLayout';

const POLLING_INTERVAL_MS = 500;
const DRY_RUN_STAGES = ['uploading', 'reading', 'checking'];
const IMPORT_STAGES = [...DRY_RUN_STAGES, 'saving', 'syncing'];

const ImportProgress = ({flow}) => {
  const {t} = useTranslation();
  const {currentData: serverProgress} = useGetImportProgressQuery(
    flow.progress.progressId ?? skipToken,
    {pollingInterval: POLLING_INTERVAL_MS},
  );
  const progress = serverProgress ?? flow.progress;
  const stages = flow.progress.isDryRun ? DRY_RUN_STAGES : IMPORT_STAGES;
  const currentIndex = stages.indexOf(progress.stage);

  return (
    <StepLayout flow={{...flow, error: null}}>
      <SectionCard>
        {stages.slice(0, currentIndex).map(stage => (
          <ListRow
            key={stage}
            leading={<Icon name="check-circle" color="success" />}
            title={t(`imports.stages.${stage}`)}
          />
        ))}
        <CurrentStageRow progress={progress} />
        {stages.slice(currentIndex + 1).map(stage => (
          <ListRow
            key={stage}
            leading={<Icon name="circle-outline" color="secondaryText" />}
            title={t(`imports.stages.${stage}`)}
            titleColor="secondaryText"
          />
        ))}
      </SectionCard>
    </StepLayout>
  );
};

export default ImportProgress;
