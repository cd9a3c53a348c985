import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {MIN_SIGNATURE_POINT_COUNT} from '@domain/loanRules';
import SignatureCard from './SignatureCard';
import StepScreen from './StepScreen';
import {useSignature} from './useSignature';

/**
 * `children` shows what is signed. The signature is never part of a draft.
 * @param {object} props.signedContent the data that `children` shows; a change to it clears the signature
 * @param {(signature: {key: string, pointCount: number}) => Promise<void>} props.onSubmit
 */
const SignatureStep = ({
  signerId,
  signedContent,
  title,
  statement,
  submitLabel,
  disabledReason,
  onSubmit,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {media} = useSyncEngine();
  const {signature, setSignature, contentKey, isInvalidated} =
    useSignature(signedContent);
  const [isDrawing, setIsDrawing] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  const isSigned = signature?.pointCount >= MIN_SIGNATURE_POINT_COUNT;

  // On iOS a stroke to the right would otherwise start the back gesture.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);

  const [submitSignature, isSubmitting] = useAsyncAction(async () => {
    const key = await media.storeSignature(signature.pngBase64);
    await onSubmit({key, pointCount: signature.pointCount});
  });

  const getErrorMessage = () => {
    if (isInvalidated && !isSubmitting) {
      return t('signature.invalidated');
    }
    if (submitCount === 0 || isSigned) {
      return undefined;
    }
    return t(signature ? 'errors.signature_too_short' : 'signature.required');
  };

  return (
    <StepScreen
      scrollEnabled={!isDrawing}
      errorMessage={getErrorMessage()}
      action={{
        label: submitLabel,
        isLoading: isSubmitting,
        disabledReason: !isSubmitting && disabledReason,
        onPress: isSigned
          ? submitSignature
          : () => setSubmitCount(submitCount + 1),
      }}>
      {children}
      <SignatureCard
        contentKey={contentKey}
        signerId={signerId}
        title={title}
        statement={statement}
        submitCount={submitCount}
        onChange={setSignature}
        onDrawingChange={setIsDrawing}
      />
    </StepScreen>
  );
};

export default SignatureStep;
