import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import TextRow from '@components/Cards/TextRow';
import FormSection from '@components/Forms/FormSection';
import Icon from '@components/Icons/Icon';
import SearchField from '@components/TextInput/SearchField';
import {listRecordsByIds} from '@sync/queries/records';
import {formatDate} from '@utils/dates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {searchRecords} from '@utils/searchRecords';
import {joinDetails} from '@utils/text';
import DefectIcon, {DEFECT_KINDS} from '../DefectIcon';
import ExceptionSheet from './ExceptionSheet';

const PAGE_SIZE = 20;

const ResultRow = ({asset, exception = {}, onPress}) => {
  const {t} = useTranslation();
  const {defects = [], expiresOn, reference} = exception;
  const mostSevereKind = DEFECT_KINDS.find(kind =>
    defects.some(defect => defect.kind === kind),
  );
  return (
    <ListRow
      leading={
        mostSevereKind ? (
          <DefectIcon kind={mostSevereKind} />
        ) : (
          <Icon name="certificate-outline" size={26} color="link" />
        )
      }
      title={asset.name}
      subtitle={joinDetails(
        asset.assetTag,
        t('defects.count', {count: defects.length}),
        expiresOn &&
          t('examinerVisit.ownExpiry', {date: formatDate(expiresOn)}),
        reference,
      )}
      subtitleColor={mostSevereKind === 'dangerous' ? 'danger' : undefined}
      onPress={onPress}
    />
  );
};

/** The selected assets of the enclosing visit form, those with an exception first. */
const VisitResults = () => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const {assetIds, exceptionsByAssetId} = values;
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [editedAsset, setEditedAsset] = useState(null);
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds) ?? [];
  if (assetIds.length === 0) {
    return null;
  }

  const matchingAssets = searchRecords(assets, search, [
    'name',
    'assetTag',
    'serial',
  ]);
  const orderedAssets = [
    ...matchingAssets.filter(({id}) => exceptionsByAssetId[id]),
    ...matchingAssets.filter(({id}) => !exceptionsByAssetId[id]),
  ];
  const finishEditing = (fieldName, value) => {
    setFieldValue(fieldName, value);
    setEditedAsset(null);
  };

  return (
    <FormSection
      title={t('examinerVisit.exceptions')}
      hint={t('examinerVisit.exceptionsHint')}>
      <SearchField
        label={t('assets.search')}
        value={search}
        onChangeText={setSearch}
      />
      <View>
        {Boolean(search) && orderedAssets.length === 0 && (
          <TextRow text={t('states.noResults')} />
        )}
        {orderedAssets.slice(0, shownCount).map(asset => (
          <ResultRow
            key={asset.id}
            asset={asset}
            exception={exceptionsByAssetId[asset.id]}
            onPress={() => setEditedAsset(asset)}
          />
        ))}
      </View>
      {orderedAssets.length > shownCount && (
        <ActionButton
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {editedAsset && (
        <ExceptionSheet
          asset={editedAsset}
          exception={exceptionsByAssetId[editedAsset.id]}
          visit={values}
          onApply={exception =>
            finishEditing('exceptionsByAssetId', {
              ...exceptionsByAssetId,
              [editedAsset.id]: exception,
            })
          }
          onRemoveAsset={() =>
            finishEditing(
              'assetIds',
              assetIds.filter(id => id !== editedAsset.id),
            )
          }
        />
      )}
    </FormSection>
  );
};

export default VisitResults;
