import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import EmptyState from '@components/States/EmptyState';
import {useFileExport} from '@utils/Hooks/useFileExport';
import EncodingCard from './EncodingCard';
import StepLayout from './StepLayout';

const FileStep = ({flow}) => {
  const {t} = useTranslation();
  const {exportFile, isExporting} = useFileExport();
  const {kind} = flow;

  return (
    <StepLayout
      flow={flow}
      footer={
        <ActionButton
          icon="file-upload-outline"
          label={t('imports.chooseFile')}
          onPress={flow.chooseFile}
        />
      }>
      {flow.error?.code === 'import_encoding_invalid' && (
        <EncodingCard flow={flow} />
      )}
      <EmptyState
        icon="file-table-outline"
        title={t(`imports.${kind}.heading`)}
        message={t('imports.fileHint')}
        action={{
          variant: 'secondary',
          icon: 'share-variant-outline',
          label: t('imports.shareSample'),
          isLoading: isExporting,
          onPress: () =>
            exportFile({
              url: `/${kind}/import/sample.csv`,
              fileName: `kitproof-${kind}-sample.csv`,
            }),
        }}
      />
      <SectionCard>
        <ListRow
          leading={<IconCircle icon="table-column" />}
          title={t('imports.columnsTitle')}
          subtitle={t(`imports.${kind}.columnsHint`)}
        />
        <ListRow
          leading={<IconCircle icon="shield-check-outline" />}
          title={t('imports.safetyTitle')}
          subtitle={t('imports.safetyHint')}
        />
      </SectionCard>
    </StepLayout>
  );
};

export default FileStep;
