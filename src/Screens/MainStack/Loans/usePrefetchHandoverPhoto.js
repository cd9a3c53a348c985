import {useMediaUri} from '@utils/Hooks/useMediaUri';

/** Caches the handover thumbnail of an open loan, so that an offline return can show it. */
export const usePrefetchHandoverPhoto = ({outCondition, returnedAt}) => {
  useMediaUri(returnedAt ? null : outCondition.photoKeys[0], 'thumbnail');
};
