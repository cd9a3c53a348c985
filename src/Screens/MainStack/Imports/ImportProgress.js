import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Card from '@components/Cards/Card';
import ListRow from '@components/Cards/ListRow';
import ProgressBar from '@components/States/ProgressBar';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import StepLayout from './StepLayout';

const ImportProgress = ({flow}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {stage, fraction} = flow.progress;
  const isMeasured = fraction !== undefined;
  const label = t(`imports.stages.${stage}`, {count: flow.result?.rowCount});

  return (
    <StepLayout flow={{...flow, error: null}}>
      <Card aria-live="polite">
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
