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
import {findBlockedAsset, listCandidates} from './candidates';
import ComparisonCard from './ComparisonCard';
import ComparisonContent from './ComparisonContent';
import IdentifyLayout from './IdentifyLayout';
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
  onSearch,
  onConfirm,
}) => {
  const {t} = useTranslation();
  const candidates = useLocalQuery(listCandidates, matches);
  const {canSaveTo, savePhotoTo} = useReferencePhoto(photoUri);
  const [selectedId, setSelectedId] = useState(null);
  const [shouldSavePhoto, setShouldSavePhoto] = useState(false);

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
  const selected =
    candidates.find(({asset}) => asset.id === selectedId) ?? candidates[0];
  const isManualChoice = selected.confidence === undefined;
  const blockedAsset = findBlockedAsset(candidates, selected, {
    at: getCurrentTime(),
  });

  return (
    <IdentifyLayout
      title={t('identify.question')}
      headerAction={headerAction}
      footer={
        <>
          <ActionButton
            variant="secondary"
            label={t(
              isManualChoice ? 'identify.searchAgain' : 'identify.noneOfThese',
            )}
            onPress={onSearch}
          />
          <ActionButton
            label={t('identify.confirm')}
            isLoading={isConfirming}
            disabledReason={getRefusalReason(selected.asset)}
            onPress={() => confirmAsset(selected.asset)}
          />
        </>
      }>
      <ComparisonContent
        warning={
          blockedAsset && (
            <BlockedCandidateBanner
              blockedAsset={blockedAsset}
              selectedAsset={selected.asset}
            />
          )
        }
        photoCard={
          <ComparisonCard photoUri={photoUri} asset={selected.asset} />
        }>
        {!blockedAsset && (
          <MatchBanner candidates={candidates} selected={selected} />
        )}
        {!isManualChoice && (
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
        {canSaveTo(selected.asset) && (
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
