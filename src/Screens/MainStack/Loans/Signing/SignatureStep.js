import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {MIN_SIGNATURE_POINT_COUNT} from '@domain/loanRules';
import SignatureCard from './SignatureCard';
import StepScreen from './StepScreen';

/**
 * `children` shows what is signed. The signature is never part of a draft: change the `key` when
 * the terms change, and it must be given again.
 * @param {(signature: {key: string, pointCount: number}) => Promise<void>} props.onSubmit
 */
const SignatureStep = ({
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
  const [signature, setSignature] = useState(null);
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

  return (
    <StepScreen
      scrollEnabled={!isDrawing}
      errorMessage={
        submitCount > 0 &&
        !isSigned &&
        t(signature ? 'errors.signature_too_short' : 'signature.required')
      }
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
