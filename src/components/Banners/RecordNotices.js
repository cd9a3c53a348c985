import {useTranslation} from 'react-i18next';
import {removeImpliedFlags} from '@domain/inspectionOutcome';
import Banner from './Banner';
import UnsentRecordBanner from './UnsentRecordBanner';

/** Says that a field record is not yet sent, and why the server flagged it for review. */
const RecordNotices = ({record: {id, isUnsent, flags = []}}) => {
  const {t} = useTranslation();
  return (
    <>
      {isUnsent && <UnsentRecordBanner recordId={id} />}
      {flags.length > 0 && (
        <Banner
          tone="warning"
          icon="flag-outline"
          title={t('recordFlags.title')}
          message={removeImpliedFlags(flags)
            .map(flag => t(`recordFlags.${flag}`))
            .join('\n')}
        />
      )}
    </>
  );
};

export default RecordNotices;
