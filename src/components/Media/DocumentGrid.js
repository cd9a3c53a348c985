import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import Touchable from '@components/Buttons/Touchable';
import {useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {PHOTO_TILE_SIZE} from './PhotoGrid';
import Thumbnail from './Thumbnail';

const DocumentTile = ({mediaKey, label, isUploading, onRemove}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(buildStyles);
  const {media} = useSyncEngine();
  const {documentViewer} = usePlatformServices();
  const [openDocument, isOpening] = useAsyncAction(async () =>
    documentViewer.viewDocument(await media.getDocument(mediaKey)),
  );

  return (
    <View style={styles.item}>
      <Touchable aria-label={label} style={styles.tile} onPress={openDocument}>
        {isUploading || isOpening ? (
          <ActivityIndicator
            aria-label={t('documents.busy')}
            color={colors.link}
          />
        ) : (
          <Thumbnail mediaKey={mediaKey} size={PHOTO_TILE_SIZE} />
        )}
      </Touchable>
      {onRemove && (
        <LinkButton
          label={t('documents.remove')}
          accessibilityHint={label}
          onPress={() => onRemove(mediaKey)}
        />
      )}
    </View>
  );
};

/** The first page of each document, which opens in the device's viewer. `children` follows the last one. */
const DocumentGrid = ({mediaKeys, uploadingKey, onRemove, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <DocumentTile
          key={mediaKey}
          mediaKey={mediaKey}
          label={t('documents.open', {
            number: index + 1,
            total: mediaKeys.length,
          })}
          isUploading={mediaKey === uploadingKey}
          onRemove={onRemove}
        />
      ))}
      {children}
    </View>
  );
};

export default DocumentGrid;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    item: {alignItems: 'center'},
    tile: {
      width: PHOTO_TILE_SIZE,
      height: PHOTO_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: 10,
      borderColor: colors.border,
    },
  });
