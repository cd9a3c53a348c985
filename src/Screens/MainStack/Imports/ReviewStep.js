import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SectionCard from '@components/Cards/SectionCard';
import DateOrderField from '@components/Forms/DateOrderField';
import FileCard from './FileCard';
import ImportCounts from './ImportCounts';
import PreviewRow from './PreviewRow';
import ProblemList from './ProblemList';
import StepLayout from './StepLayout';

const ReviewStep = ({flow}) => {
  const {t} = useTranslation();
  const {kind, result} = flow;
  const hasProblems = result.errorCount > 0;
  const changeCount = result.createdCount + result.updatedCount;
  const noChangeReason =
    changeCount === 0 &&
    t(result.rowCount ? 'imports.nothingNew' : 'imports.noRows');

  const footer = hasProblems ? (
    <ActionButton
      icon="file-upload-outline"
      label={t('imports.chooseCorrectedFile')}
      onPress={flow.chooseFile}
    />
  ) : (
    <ActionButton
      label={t(`imports.${kind}.confirm`, {count: changeCount})}
      disabledReason={noChangeReason}
      onPress={flow.confirmImport}
    />
  );

  return (
    <StepLayout flow={flow} footer={footer}>
      <FileCard flow={flow} />
      {result.ambiguousDate && (
        <Card>
          <Banner tone="warning" message={t('imports.dateOrderHint')} />
          <DateOrderField
            exampleDate={result.ambiguousDate}
            value={result.dateOrder}
            onChange={dateOrder => flow.previewFile('review', {dateOrder})}
          />
        </Card>
      )}
      {hasProblems && <ProblemList result={result} />}
      {!hasProblems &&
        (noChangeReason ? (
          <Banner message={noChangeReason} />
        ) : (
          <ImportCounts result={result} />
        ))}
      {!hasProblems && result.rowCount > 0 && (
        <SectionCard
          title={t('imports.preview')}
          caption={t('imports.shownCount', {
            shown: result.preview.length,
            total: result.rowCount,
          })}>
          {result.preview.map(item => (
            <PreviewRow key={item.row} kind={kind} item={item} />
          ))}
        </SectionCard>
      )}
    </StepLayout>
  );
};

export default ReviewStep;
