import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import PhotoViewer from './PhotoViewer';
import Thumbnail from './Thumbnail';

export const PHOTO_TILE_SIZE = 80;

/** Thumbnails that open full screen. `children` follows the last one. */
const PhotoGrid = ({mediaKeys, onRemove, children}) => {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);

  const removeOpenPhoto = () => {
    setOpenIndex(null);
    onRemove(mediaKeys[openIndex]);
  };

  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <Touchable
          key={mediaKey}
          aria-label={t('photos.position', {
            number: index + 1,
            count: mediaKeys.length,
          })}
          onPress={() => setOpenIndex(index)}>
          <Thumbnail mediaKey={mediaKey} size={PHOTO_TILE_SIZE} />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          mediaKeys={mediaKeys}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onRemove={onRemove && removeOpenPhoto}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
};

export default PhotoGrid;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
