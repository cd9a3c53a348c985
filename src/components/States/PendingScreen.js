import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Shown in place of a screen whose record is loading, failed to load or does not exist. */
const PendingScreen = ({title, error, isMissing = false, onRetry}) => {
  const shownError = isMissing ? {code: 'not_found'} : error;
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <ScrollContent>
        {shownError ? (
          <ErrorState error={shownError} onRetry={onRetry} />
        ) : (
          <Skeleton rowCount={1} detailRowCount={5} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PendingScreen;
