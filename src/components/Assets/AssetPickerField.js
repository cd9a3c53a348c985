import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import ListRow from '@components/Cards/ListRow';
import TextRow from '@components/Cards/TextRow';
import FieldFrame from '@components/Forms/FieldFrame';
import OptionRow from '@components/Forms/OptionRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import SearchField from '@components/TextInput/SearchField';
import {listAssets} from '@sync/queries/assets';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';
import {usePickByCamera} from './pickRequests';

const buildRowProps = asset => ({
  leading: <AssetThumbnail asset={asset} />,
  title: asset.name,
  subtitle: joinDetails(asset.assetTag, asset.category),
  badge: <ReadinessBadge asset={asset} />,
});

const SelectedAsset = ({assetId, onRemove}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', assetId);
  return asset ? (
    <ListRow
      {...buildRowProps(asset)}
      trailing={
        <IconButton
          icon="close"
          size={22}
          color="secondaryText"
          label={t('assetPicker.remove', {name: asset.name})}
          onPress={onRemove}
        />
      }
    />
  ) : null;
};

const AssetOptions = ({isForLoan, selectedIds, isMultiple, onToggle}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const {items, loadMore} = useLocalList(listAssets, {
    search,
    isLendable: isForLoan,
  });
  return (
    <>
      <SearchField
        label={t('assets.search')}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListEmptyComponent={
          items && (
            <TextRow
              text={t(search ? 'states.noResults' : 'assetPicker.empty', {
                context: isForLoan ? 'forLoan' : undefined,
              })}
            />
          )
        }
        renderItem={({item}) => (
          <OptionRow
            {...buildRowProps(item)}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => onToggle(item.id)}
          />
        )}
      />
    </>
  );
};

/**
 * @param {string | string[]} props.value one asset id, or an array to select several
 * @param {boolean} [props.isForLoan] offers only assets that are neither blocked nor on loan
 */
const AssetPickerField = ({value, onChange, isForLoan, ...frameProps}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const isMultiple = Array.isArray(value);
  const selectedIds = [value].flat().filter(Boolean);

  const removeAsset = assetId =>
    onChange(isMultiple ? value.filter(id => id !== assetId) : '');

  const toggleAsset = assetId => {
    if (!isMultiple) {
      onChange(assetId);
      sheet.closeSheet();
    } else if (value.includes(assetId)) {
      removeAsset(assetId);
    } else {
      onChange([...value, assetId]);
    }
  };

  const pickByCamera = usePickByCamera({
    isForLoan,
    onPicked: assetId =>
      onChange(isMultiple ? [...new Set([...value, assetId])] : assetId),
  });

  return (
    <FieldFrame {...frameProps}>
      {selectedIds.map(assetId => (
        <SelectedAsset
          key={assetId}
          assetId={assetId}
          onRemove={() => removeAsset(assetId)}
        />
      ))}
      {(isMultiple || !value) && (
        <View style={styles.buttons}>
          <ActionButton
            variant="secondary"
            icon="magnify"
            label={t('assetPicker.choose')}
            style={styles.button}
            onPress={sheet.openSheet}
          />
          <ActionButton
            variant="secondary"
            icon="camera-outline"
            label={t('identify.byCamera')}
            style={styles.button}
            onPress={pickByCamera}
          />
        </View>
      )}
      <Sheet
        {...sheet.props}
        title={t('assetPicker.choose')}
        isScrollable={false}
        footer={
          isMultiple && (
            <ActionButton label={t('common.done')} onPress={sheet.closeSheet} />
          )
        }>
        <AssetOptions
          isForLoan={isForLoan}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onToggle={toggleAsset}
        />
      </Sheet>
    </FieldFrame>
  );
};

export default AssetPickerField;

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, maxWidth: '100%'},
});
