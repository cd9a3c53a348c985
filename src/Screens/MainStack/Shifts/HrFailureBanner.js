import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {describeError} from '@utils/describeError';

const HrFailureBanner = ({title, result: {failureCode, failureRow}}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      title={title}
      message={
        failureRow
          ? t('hr.rowInvalid', {row: failureRow})
          : describeError({code: failureCode})
      }
    />
  );
};

export default HrFailureBanner;
