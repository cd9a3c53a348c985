import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import LinkButton from '@components/Buttons/LinkButton';
import {useBottomInset} from '@components/Layout/useBottomInset';
import AppText from '@components/Text/AppText';
import {GUTTER} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useStyles} from '@providers/ThemeProvider';
import {listRegisterIds} from '@sync/queries/assetRegister';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import BulkArchiveSheet from './BulkArchiveSheet';
import {useBulkActions} from './useBulkActions';

const VERTICAL_PADDING = 10;

/** The size of the selection, and its actions. Unless `isWide`, all but Edit are in a menu. */
const SelectionBar = ({selection, queryFilters, isWide}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const paddingBottom = Math.max(useBottomInset(), VERTICAL_PADDING);
  const menuSheet = useSheet();
  const archiveSheet = useSheet();
  const matchingIds = useLocalQuery(listRegisterIds, queryFilters) ?? [];
  const {selectedIds, selectAllMatches, endSelection} = selection;
  const assetIds = [...selectedIds];
  const title = t('assetPicker.selectedCount', {count: assetIds.length});
  const {editAction, otherActions} = useBulkActions(
    assetIds,
    archiveSheet.openSheet,
  );
  const menuAction = {
    label: t('bulkAssets.more'),
    onPress: menuSheet.openSheet,
  };
  const buttonStyle = isWide ? styles.wideButton : styles.stretched;

  return (
    <View style={[styles.bar, isWide && styles.wideBar, {paddingBottom}]}>
      <View style={styles.summary}>
        <IconButton
          icon="close"
          size={22}
          color="secondaryText"
          label={t('bulkAssets.endSelection')}
          onPress={endSelection}
        />
        <AppText
          variant="label"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.count, !isWide && styles.stretched]}>
          {title}
        </AppText>
        {matchingIds.some(id => !selectedIds.has(id)) && (
          <LinkButton
            label={t('assetPicker.selectAll', {count: matchingIds.length})}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            onPress={selectAllMatches}
          />
        )}
      </View>
      <View style={styles.buttons}>
        {(isWide ? otherActions : [menuAction]).map(({label, onPress}) => (
          <ActionButton
            key={label}
            variant="secondary"
            label={label}
            style={buttonStyle}
            onPress={onPress}
          />
        ))}
        <ActionButton
          {...editAction}
          style={[buttonStyle, styles.editButton]}
        />
      </View>
      <MenuSheet {...menuSheet.props} title={title} actions={otherActions} />
      <BulkArchiveSheet
        {...archiveSheet.props}
        assetIds={assetIds}
        onArchived={endSelection}
      />
    </View>
  );
};

export default SelectionBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: GUTTER,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    wideBar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: GUTTER,
      paddingTop: VERTICAL_PADDING,
    },
    summary: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: -12,
    },
    count: {flexShrink: 1, marginRight: 12},
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 10,
      maxWidth: '100%',
    },
    wideButton: {paddingHorizontal: 18},
    editButton: {minWidth: 104},
    stretched: {flexGrow: 1},
  });
