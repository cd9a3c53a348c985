import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {useInspection} from '@screens/MainStack/Inspections/useInspection';
import {useOutcome} from '@screens/MainStack/Inspections/useOutcome';

const TONES_BY_FILL = {success: 'success', due: 'warning', danger: 'danger'};

const LoadedOutcomeBanner = ({details}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fill, title, message} = useOutcome(details);
  const {id, assetTag} = details.asset;
  return (
    <Banner
      isAnnounced
      tone={TONES_BY_FILL[fill]}
      title={t('round.outcome', {assetTag, outcome: title})}
      message={fill !== 'success' && message}
      action={{
        label: t('round.view'),
        onPress: () => navigation.navigate(ROUTES.ASSET_DETAIL, {id}),
      }}
    />
  );
};

/** The result screen's outcome, as a banner. */
const OutcomeBanner = ({inspectionId}) => {
  const {details} = useInspection(inspectionId);
  return details?.asset ? <LoadedOutcomeBanner details={details} /> : null;
};

export default OutcomeBanner;
