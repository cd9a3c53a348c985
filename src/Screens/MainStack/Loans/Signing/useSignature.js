import {useState} from 'react';

/**
 * A signature that is valid only for the `signedContent` that was on screen when it was given.
 * `isInvalidated` is true from the change that clears a signature until the next stroke.
 */
export const useSignature = signedContent => {
  const contentKey = JSON.stringify(signedContent);
  const [state, setState] = useState({
    contentKey,
    signature: null,
    isInvalidated: false,
  });
  if (state.contentKey !== contentKey) {
    setState({
      contentKey,
      signature: null,
      isInvalidated: state.isInvalidated || state.signature !== null,
    });
  }
  return {
    ...state,
    setSignature: signature =>
      setState({contentKey, signature, isInvalidated: false}),
  };
};
