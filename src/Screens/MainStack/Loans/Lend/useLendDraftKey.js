import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {resolveLendDraftKey} from '@sync/queries/lendDrafts';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';

/**
 * Returns the key of the draft that the route's parameters open, or undefined while it is resolved.
 * The key is saved as a parameter, so it stays the same when the draft's assets are changed.
 */
export const useLendDraftKey = ({draftKey, assetId, loanRequestId}) => {
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const throwInRender = useThrowInRender();

  useEffect(() => {
    if (!draftKey) {
      resolveLendDraftKey(database, {assetId, loanRequestId}).then(
        resolvedKey => navigation.setParams({draftKey: resolvedKey}),
        throwInRender,
      );
    }
  }, [draftKey, assetId, loanRequestId, database, navigation, throwInRender]);

  return draftKey;
};
