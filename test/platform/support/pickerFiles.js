/** The file that react-native-image-picker creates for a capture on Android, as the native `readDir` lists it. */
export const buildPickerFile = (id, {size = 4, delayMs = 5000} = {}) => {
  const name = `rn_image_picker_lib_temp_${id}.jpg`;
  return {
    name,
    path: `/app/cache/${name}`,
    size,
    mtime: Math.floor((Date.now() + delayMs) / 1000),
  };
};
