import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import Icon from '@components/Icons/Icon';
import {joinDetails} from '@utils/text';
import {describeProblem} from './invalidRows';
import ShareInvalidRows from './ShareInvalidRows';

/** `review` is the result of `summariseReview`. */
const ProblemList = ({flow: {result, updatePreview}, review}) => {
  const {t} = useTranslation();
  const {problems, problemCount, isAccepted} = review;
  return (
    <>
      {!isAccepted && (
        <Banner
          tone="danger"
          title={t('imports.problemCount', {count: problemCount})}
          message={t('imports.problemsHint')}
        />
      )}
      <SectionCard>
        {result.canSkipInvalidRows && (
          <SwitchRow
            label={t('imports.skipInvalidRows', {
              count: result.invalidRows.length,
            })}
            hint={t('imports.skipInvalidRowsHint')}
            value={isAccepted}
            onChange={skipInvalidRows => updatePreview({skipInvalidRows})}
          />
        )}
        <ShareInvalidRows result={result} />
      </SectionCard>
      <SectionCard
        title={t('imports.problemsTitle')}
        caption={t('imports.shownCount', {
          shown: problems.length,
          total: problemCount,
        })}>
        {problems.map((problem, index) => (
          <ListRow
            key={index}
            leading={<Icon name="alert-circle-outline" color="danger" />}
            title={joinDetails(
              t('imports.row', {row: problem.row}),
              problem.column,
            )}
            subtitle={describeProblem(problem)}
          />
        ))}
      </SectionCard>
    </>
  );
};

export default ProblemList;
