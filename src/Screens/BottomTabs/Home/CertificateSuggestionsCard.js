import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {ROUTES} from '@constants/routeNames';
import {findSuggestedType} from '@domain/certificates';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {buildMetadataStatement, getMetadata} from '@sync/metadata';
import {listUsedCategoryNames} from '@sync/queries/certificates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const HIDDEN_METADATA_KEY = 'categoryIdsWithoutCertificateSuggestion';

/** Suggests the usual requirement for each lifting or access category that has assets and requires nothing. */
const CertificateSuggestionsCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const certificateTypes = useLookup('certificateType').list;
  const hiddenIds = useLocalQuery(getMetadata, HIDDEN_METADATA_KEY);
  const candidates = useLookup('category')
    .list.map(category => ({
      category,
      certificateType: findSuggestedType(category, certificateTypes),
    }))
    .filter(
      ({category, certificateType}) =>
        certificateType && !hiddenIds?.includes(category.id),
    );
  const usedNames = useLocalQuery(
    listUsedCategoryNames,
    candidates.map(({category}) => category.name),
  );
  const suggestions = candidates.filter(({category}) =>
    usedNames?.includes(category.name),
  );
  const [hideSuggestions] = useAsyncAction(() =>
    database.runStatement(
      ...buildMetadataStatement(HIDDEN_METADATA_KEY, [
        ...(hiddenIds ?? []),
        ...suggestions.map(({category}) => category.id),
      ]),
    ),
  );
  if (hiddenIds === undefined || suggestions.length === 0) {
    return null;
  }

  return (
    <SectionCard
      title={t('certificateRequirements.suggestionsTitle')}
      action={{
        label: t('certificateRequirements.hide'),
        onPress: hideSuggestions,
      }}>
      {suggestions.map(({category, certificateType}) => (
        <ListRow
          key={category.id}
          leading={<Icon name="certificate-outline" color="link" />}
          title={category.name}
          subtitle={t('certificateRequirements.suggestion', {
            name: certificateType.name,
          })}
          onPress={() =>
            navigation.navigate(ROUTES.CERTIFICATE_REQUIREMENT_FORM, {
              categoryId: category.id,
              certificateTypeId: certificateType.id,
            })
          }
        />
      ))}
    </SectionCard>
  );
};

export default CertificateSuggestionsCard;
