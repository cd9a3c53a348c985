import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {popPendingCapture} from '@sync/pendingCapture';
import {queueRestoration} from '@utils/Hooks/useRestorableState';

/** A screen that a link or notification has already opened stays on top. */
const insertRoutes = (state, savedRoutes) => {
  const [tabsRoute, ...openedRoutes] = state.routes;
  const routes = [tabsRoute, ...savedRoutes, ...openedRoutes];
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/** Restores the screens and the photo if the app was killed behind the system camera. A child of `SignedInStack`. */
const CaptureRecovery = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const {camera} = usePlatformServices();
  const {showError, showNotice} = useToast();

  const recoverCapture = useEffectEvent(async () => {
    const capture = await popPendingCapture(database);
    if (!capture) {
      return;
    }
    const {routes, valuesByKey, photoStateKey, photoIndex} = capture;
    const uri = await camera.recoverPhoto(capture.startedAtMs);
    queueRestoration({
      ...valuesByKey,
      [photoStateKey]: uri && {uri, photoIndex},
    });
    navigation.dispatch(state => insertRoutes(state, routes));
    showNotice(t(uri ? 'captureRecovery.kept' : 'captureRecovery.noPhoto'));
  });

  useEffect(() => {
    recoverCapture().catch(showError);
  }, [showError]);

  return null;
};

export default CaptureRecovery;
