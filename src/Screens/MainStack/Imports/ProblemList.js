import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {joinDetails} from '@utils/text';

const ProblemList = ({result: {errors, errorCount}}) => {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        title={t('imports.problemCount', {count: errorCount})}
        message={t('imports.problemsHint')}
      />
      <SectionCard
        title={t('imports.problemsTitle')}
        caption={t('imports.shownCount', {
          shown: errors.length,
          total: errorCount,
        })}>
        {errors.map(({row, column, code, value}, index) => (
          <ListRow
            key={index}
            leading={<Icon name="alert-circle-outline" color="danger" />}
            title={joinDetails(t('imports.row', {row}), column)}
            subtitle={t(
              [`imports.problems.${code}`, 'errors.validation_error'],
              {value},
            )}
          />
        ))}
      </SectionCard>
    </>
  );
};

export default ProblemList;
