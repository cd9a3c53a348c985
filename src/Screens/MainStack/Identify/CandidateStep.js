import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import {GAP} from '@constants/sizing';
import {getCurrentTime} from '@utils/clock';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import BlockedCandidateBanner from './BlockedCandidateBanner';
import CandidateOption from './CandidateOption';
import {
  findBlockedAsset,
  findPreselectedCandidate,
  isManualChoice,
  listCandidates,
} from './candidates';
import ComparisonCard from './ComparisonCard';
import ComparisonContent from './ComparisonContent';
import IdentifyLayout from './IdentifyLayout';
import LabelStep from './LabelStep';
import MatchBanner from './MatchBanner';
import MatchingStep from './MatchingStep';
import {useReferencePhoto} from './useReferencePhoto';

/** The side-by-side view. `emptyState` replaces it if the device has none of the matched assets. */
const CandidateStep = ({
  photoUri,
  matches,
  emptyState,
  headerAction,
  getRefusalReason,
  onScan,
  onSearch,
  onConfirm,
}) => {
  const {t} = useTranslation();
  const candidates = useLocalQuery(listCandidates, matches);
  const {canSaveTo, savePhotoTo} = useReferencePhoto(photoUri);
  const [selectedId, setSelectedId] = useState(null);
  const [shouldSavePhoto, setShouldSavePhoto] = useState(false);
  const [isScanningLabel, setIsScanningLabel] = useState(false);

  const [confirmAsset, isConfirming] = useAsyncAction(async asset => {
    if (shouldSavePhoto && canSaveTo(asset)) {
      await savePhotoTo(asset);
    }
    onConfirm(asset);
  });

  if (!candidates) {
    return <MatchingStep photoUri={photoUri} onSearch={onSearch} />;
  }
  if (candidates.length === 0) {
    return emptyState;
  }
  if (isScanningLabel) {
    return (
      <LabelStep onScan={onScan} onBack={() => setIsScanningLabel(false)} />
    );
  }
  const selected =
    candidates.find(({asset}) => asset.id === selectedId) ??
    findPreselectedCandidate(candidates);
  const isFromSearch = candidates.some(isManualChoice);
  const blockedAsset = findBlockedAsset(candidates, selected, {
    at: getCurrentTime(),
  });
  const scanAction = {
    label: t('identify.scanLabel'),
    onPress: () => setIsScanningLabel(true),
  };

  return (
    <IdentifyLayout
      title={t('identify.question', {count: selected ? 1 : candidates.length})}
      headerAction={headerAction}
      footer={
        <>
          <ActionButton
            variant="secondary"
            label={t(
              isFromSearch ? 'identify.searchAgain' : 'identify.noneOfThese',
            )}
            onPress={onSearch}
          />
          <ActionButton
            label={t('identify.confirm')}
            isLoading={isConfirming}
            disabledReason={
              selected
                ? getRefusalReason(selected.asset)
                : t('identify.selectionRequired')
            }
            onPress={() => confirmAsset(selected.asset)}
          />
        </>
      }>
      <ComparisonContent
        warning={
          blockedAsset && (
            <BlockedCandidateBanner
              blockedAsset={blockedAsset}
              selectedAsset={selected?.asset}
              scanAction={scanAction}
            />
          )
        }
        photoCard={
          <ComparisonCard
            photoUri={photoUri}
            asset={(selected ?? candidates[0]).asset}
            isSelected={Boolean(selected)}
          />
        }>
        {!blockedAsset && (
          <MatchBanner
            candidates={candidates}
            selected={selected}
            scanAction={scanAction}
          />
        )}
        {!isFromSearch && (
          <View
            role="radiogroup"
            aria-label={t('identify.candidates')}
            style={styles.options}>
            {candidates.map(candidate => (
              <CandidateOption
                key={candidate.asset.id}
                candidate={candidate}
                isSelected={candidate === selected}
                onSelect={setSelectedId}
              />
            ))}
          </View>
        )}
        {selected && canSaveTo(selected.asset) && (
          <SectionCard>
            <SwitchRow
              label={t('identify.saveReference')}
              hint={t('identify.saveReferenceHint')}
              value={shouldSavePhoto}
              onChange={setShouldSavePhoto}
            />
          </SectionCard>
        )}
      </ComparisonContent>
    </IdentifyLayout>
  );
};

export default CandidateStep;

const styles = StyleSheet.create({options: {gap: GAP}});
