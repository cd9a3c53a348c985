import {useTranslation} from 'react-i18next';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import Banner from './Banner';

/** Renders nothing if the user with `userId`, by default the current user, is qualified for `asset`. */
const UnauthorisedBanner = ({asset, userId}) => {
  const {t} = useTranslation();
  const {user, userBlockReason} = useUserRestrictions(asset, userId);
  return userBlockReason ? (
    <Banner
      tone="danger"
      icon={READINESS_STYLES.unauthorised.icon}
      title={t(
        user.isCurrentUser
          ? 'readiness.unauthorised'
          : 'qualifications.otherUnauthorised',
      )}
      message={userBlockReason}
    />
  ) : null;
};

export default UnauthorisedBanner;
