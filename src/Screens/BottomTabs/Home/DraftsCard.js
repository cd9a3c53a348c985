import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {ROUTES} from '@constants/routeNames';
import {getDraftProgress} from '@domain/inspectionDraft';
import {listResumableDrafts} from '@screens/MainStack/Inspections/listResumableDrafts';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {isDraftBlocking} from '@domain/inspectionRules';
import {joinDetails} from '@utils/text';

const DraftRow = ({draft}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {assetId, checklist} = draft;
  const asset = useLocalRecord('asset', assetId);
  const progress = t('runInspection.progress', getDraftProgress(draft));

  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} />}
      title={asset?.name ?? checklist.name}
      subtitle={joinDetails(asset?.assetTag, progress)}
      badge={
        isDraftBlocking(draft) && (
          <StatusBadge
            fill="danger"
            icon="alert-outline"
            label={t('home.faultFound')}
          />
        )
      }
      onPress={() =>
        navigation.navigate(ROUTES.RUN_INSPECTION, {
          assetId,
          templateId: checklist.templateId,
        })
      }
    />
  );
};

/** The checks that were begun on this device and not submitted. */
const DraftsCard = () => {
  const {t} = useTranslation();
  // Answers are saved without notifying queries, so the focus argument reloads them on return.
  const drafts = useLocalQuery(listResumableDrafts, useIsFocused());
  return drafts?.length > 0 ? (
    <SectionCard title={t('home.unfinished')}>
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </SectionCard>
  ) : null;
};

export default DraftsCard;
