import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {useLookup} from '@providers/LookupProvider';
import {joinDetails, joinLines} from '@utils/text';
import ChoiceRow from './ChoiceRow';

const DECISIONS = ['same', 'different'];

/** Rows that may describe a stored asset, or repeat another row. */
const DuplicateList = ({flow: {result, options, updateOptions}}) => {
  const {t} = useTranslation();
  const sitesById = useLookup('site').byId;
  const {duplicates, duplicateCount} = result;
  const decisions = options.duplicateDecisions ?? {};

  const buildOptions = key =>
    DECISIONS.map(value => ({
      value,
      label: t(`imports.duplicates.${key}.${value}`),
    }));
  const decideRows = (items, decision) =>
    updateOptions({
      duplicateDecisions: {
        ...decisions,
        ...Object.fromEntries(items.map(({row}) => [row, decision])),
      },
    });
  const describeRecord = (record, row) =>
    t(`imports.duplicates.${row ? 'rowRecord' : 'storedRecord'}`, {
      row,
      details: joinDetails(
        record.name,
        record.assetTag,
        record.category,
        record.make,
        record.model,
        record.serial,
        sitesById[record.siteId]?.name,
        record.location,
      ),
    });

  return (
    <SectionCard
      title={t('imports.duplicates.title')}
      caption={
        duplicateCount > duplicates.length &&
        t('imports.shownCount', {
          shown: duplicates.length,
          total: duplicateCount,
        })
      }>
      <TextRow text={t('imports.duplicates.hint')} />
      {duplicates.length > 2 && (
        <ChoiceRow
          title={t('imports.duplicates.allRows', {count: duplicates.length})}
          options={buildOptions('allDecisions')}
          value={DECISIONS.find(decision =>
            duplicates.every(({row}) => decisions[row] === decision),
          )}
          onChange={decision => decideRows(duplicates, decision)}
        />
      )}
      {duplicates.map(item => (
        <ChoiceRow
          key={item.row}
          title={describeRecord(item.record, item.row)}
          subtitle={joinLines(
            describeRecord(item.otherRecord, item.otherRow),
            item.code === 'tag_conflict' && t('imports.duplicates.tagHint'),
          )}
          options={buildOptions('decisions')}
          value={decisions[item.row]}
          onChange={decision => decideRows([item], decision)}
        />
      ))}
    </SectionCard>
  );
};

export default DuplicateList;
