import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {buildAssetRowProps} from '@components/Assets/assetRowProps';
import Sheet from '@components/BottomSheets/Sheet';
import ListRow from '@components/Cards/ListRow';
import AppText from '@components/Text/AppText';

/** Asks which of `assets` was scanned. It is closed without them. `onSelect(assetId)` runs once it has closed. */
const SharedCodeSheet = ({assets, onSelect, onClose}) => {
  const {t} = useTranslation();
  const selectedIdRef = useRef(null);

  const closeWithSelection = assetId => {
    selectedIdRef.current = assetId;
    onClose();
  };

  return (
    <Sheet
      isOpen={Boolean(assets)}
      isScrollable={false}
      title={t('scanner.sharedCode')}
      onClose={() => closeWithSelection(null)}
      onDismiss={() =>
        selectedIdRef.current && onSelect(selectedIdRef.current)
      }>
      <AppText color="secondaryText">{t('scanner.sharedCodeHint')}</AppText>
      <FlatList
        data={assets}
        renderItem={({item}) => (
          <ListRow
            {...buildAssetRowProps(item)}
            onPress={() => closeWithSelection(item.id)}
          />
        )}
      />
    </Sheet>
  );
};

export default SharedCodeSheet;
