import {MEDIA_TYPES_BY_EXTENSION} from '@constants/mediaTypes';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;

export const getExtension = path => path.split('.').pop();

export const getMediaType = path =>
  MEDIA_TYPES_BY_EXTENSION[getExtension(path)];

export const sanitiseFileName = fileName =>
  fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
