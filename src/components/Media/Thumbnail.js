import StoredImage from './StoredImage';

const MIN_CAPTIONED_SIZE = 80;

const Thumbnail = ({mediaKey, size = 44}) => (
  <StoredImage
    mediaKey={mediaKey}
    hasCaption={size >= MIN_CAPTIONED_SIZE}
    style={{width: size, height: size}}
  />
);

export default Thumbnail;
