import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {joinDetails} from '@utils/text';
import {IGNORED_FIELD} from './columnChoices';
import {describeColumn} from './describeColumn';

const COLLAPSED_ROW_COUNT = 3;

/** The columns and rows of the file that are not imported. */
const OmissionList = ({result: {columns, skippedRows, skippedCount}}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const ignoredColumns = columns
    .map((column, index) => ({...column, index}))
    .filter(({field, example}) => field === IGNORED_FIELD && example);
  const shownRows = isExpanded
    ? skippedRows
    : skippedRows.slice(0, COLLAPSED_ROW_COUNT);

  if (ignoredColumns.length + skippedCount === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t('imports.omissions.title')}
      caption={joinDetails(
        ignoredColumns.length &&
          t('imports.omissions.columnCount', {count: ignoredColumns.length}),
        skippedCount && t('imports.rowCount', {count: skippedCount}),
      )}>
      {ignoredColumns.map(column => (
        <ListRow
          key={column.index}
          leading={<Icon name="table-column" color="secondaryText" />}
          title={describeColumn(column, column.index)}
          subtitle={t(
            column.isPersonal
              ? 'imports.personalColumn.ignored'
              : 'imports.omissions.column',
          )}
        />
      ))}
      {shownRows.map(({row, reason, text}, index) => (
        <ListRow
          key={index}
          leading={<Icon name="table-row" color="secondaryText" />}
          title={joinDetails(
            t('imports.row', {row}),
            t(`imports.skipReasons.${reason}`),
          )}
          subtitle={text}
        />
      ))}
      {shownRows.length < skippedRows.length && (
        <LinkButton
          label={t('imports.omissions.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
};

export default OmissionList;
