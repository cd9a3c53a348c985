import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ScreenHeader from '@components/Header/ScreenHeader';
import {joinDetails} from '@utils/text';

const SharedModeHeader = headerProps => {
  const {t} = useTranslation();
  const orgName = useSelector(state => state.session.roster?.orgName);
  return (
    <ScreenHeader
      title={t('sharedMode.title')}
      subtitle={joinDetails(orgName, t('sharedMode.worksOffline'))}
      {...headerProps}
    />
  );
};

export default SharedModeHeader;
