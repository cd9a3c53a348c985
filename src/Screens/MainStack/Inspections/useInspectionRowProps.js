import {useNavigation} from '@react-navigation/native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {ROUTES} from '@constants/routeNames';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {joinDetails} from '@utils/text';

/** Returns a function that gives the `leading`, `title`, `subtitle` and `onPress` of an inspection of `asset`. */
export const useInspectionRowProps = asset => {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const usersById = useLookup('user').byId;
  const templatesById = useLookup('template').byId;
  const site = useLookup('site').byId[asset.siteId];

  return ({
    id,
    templateId,
    templateName,
    userId = currentUser.id,
    submittedAt,
    answers = [],
    photoKeys = [],
  }) => ({
    leading: (
      <AssetThumbnail
        asset={asset}
        mediaKey={
          answers.flatMap(answer => answer.photoKeys)[0] ?? photoKeys[0]
        }
      />
    ),
    title: templateName ?? templatesById[templateId]?.name,
    subtitle: joinDetails(
      formatDateTime(submittedAt, site?.timeZone),
      usersById[userId]?.name,
    ),
    onPress: () => navigation.navigate(ROUTES.INSPECTION_DETAIL, {id}),
  });
};
