import {useTranslation} from 'react-i18next';
import {completePickRequest} from '@components/Assets/pickRequests';
import {buildRefusalFeedback} from '@components/Scanner/scanFeedback';
import {ROUTES} from '@constants/routeNames';
import {describePickRefusal} from '@domain/assetSelection';
import {useSyncEngine, useSyncStatus} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {getRecord} from '@sync/queries/records';
import {isOffline} from '@sync/syncEngine';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useCamera} from '@utils/Hooks/useCamera';
import CandidateStep from './CandidateStep';
import CaptureStep from './CaptureStep';
import MatchingStep from './MatchingStep';
import SearchStep from './SearchStep';
import {useIdentification} from './useIdentification';
import {useReferencePhoto} from './useReferencePhoto';

/** Opens the confirmed asset, or returns it to the form that called `usePickByCamera`. */
const IdentifyAsset = ({route, navigation}) => {
  const {pickRequestId, isForLoan} = route.params ?? {};
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const {database} = useSyncEngine();
  const isDisconnected = useSyncStatus(isOffline);
  const {step, matchPhoto, openCapture, openSearch, compareWithAsset} =
    useIdentification();
  const {canSaveTo} = useReferencePhoto(step.photoUri);
  const {takePhoto} = useCamera({
    fieldId: 'identification',
    onRecovered: matchPhoto,
    onDenied: () => showNotice(t('errors.camera_denied')),
  });

  const getRefusalReason = asset =>
    pickRequestId && describePickRefusal(asset, {isForLoan});

  const confirmAsset = asset => {
    // The user may have closed the screen while a reference photo was uploading.
    if (!navigation.isFocused()) {
      return;
    }
    if (pickRequestId) {
      completePickRequest(pickRequestId, asset.id);
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.ASSET_DETAIL, {id: asset.id});
    }
  };

  const handleScan = asset => {
    const refusalReason = getRefusalReason(asset);
    if (refusalReason) {
      return buildRefusalFeedback(asset, refusalReason);
    }
    confirmAsset(asset);
  };

  const [capturePhoto, isCapturing] = useAsyncAction(async () => {
    const photoUri = await takePhoto();
    if (photoUri) {
      matchPhoto(photoUri);
    }
  });

  const [chooseSearchResult] = useAsyncAction(async assetId => {
    const asset = await getRecord(database, 'asset', assetId);
    const refusalReason = getRefusalReason(asset);
    if (refusalReason) {
      showNotice(refusalReason);
    } else if (canSaveTo(asset)) {
      compareWithAsset(assetId);
    } else {
      confirmAsset(asset);
    }
  });

  const cameraAction =
    step.photoUri && !isDisconnected
      ? {label: t('identify.retake'), onPress: capturePhoto}
      : {label: t('identify.useCamera'), onPress: openCapture};

  const renderSearch = fallbackReason => (
    <SearchStep
      fallbackReason={fallbackReason}
      headerAction={cameraAction}
      onSelect={chooseSearchResult}
    />
  );

  switch (step.name) {
    case 'capture':
      return (
        <CaptureStep
          isDisconnected={isDisconnected}
          isCapturing={isCapturing}
          onScan={handleScan}
          onCapture={capturePhoto}
          onSearch={openSearch}
        />
      );
    case 'matching':
      return <MatchingStep photoUri={step.photoUri} onSearch={openSearch} />;
    case 'candidates':
      return (
        <CandidateStep
          photoUri={step.photoUri}
          matches={step.matches}
          emptyState={renderSearch('noMatch')}
          getRefusalReason={getRefusalReason}
          headerAction={cameraAction}
          onScan={handleScan}
          onSearch={openSearch}
          onConfirm={confirmAsset}
        />
      );
    default:
      return renderSearch(step.fallbackReason);
  }
};

export default IdentifyAsset;
