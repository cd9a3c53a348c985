import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import PhotoViewer from '@components/Media/PhotoViewer';
import StoredImage from '@components/Media/StoredImage';

/** The first of an asset's `photoKeys`, which opens all of them. `style` must give it a size. */
const ReferencePhoto = ({photoKeys, label, style}) => {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={photoKeys.length === 0}
        style={style}
        onPress={() => setOpenIndex(0)}>
        <StoredImage
          key={photoKeys[0]}
          mediaKey={photoKeys[0]}
          resolution="full"
          style={styles.image}
        />
      </Touchable>
      {openIndex !== null && (
        <PhotoViewer
          mediaKeys={photoKeys}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
};

export default ReferencePhoto;

const styles = StyleSheet.create({image: {flex: 1}});
