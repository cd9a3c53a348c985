import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import ActionButton from '@components/Buttons/ActionButton';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {getLendDraftKey} from '@domain/lendDraft';
import {hasScoreDecreased} from '@domain/loanRules';
import {buildNextLendDraft} from '@domain/returnDraft';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {saveDraft} from '@sync/drafts';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import ReturnResult from './ReturnResult';

/** Continues from the returned `loans` into a handover. A lower score first shows its issue offer. */
const NextHandover = ({loans}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const {showSuccess} = useToast();
  const lendDraft = buildNextLendDraft(loans);
  const canLend = lendDraft.assetIds.length > 0;
  const skipsResult = canLend && !loans.some(hasScoreDecreased);

  const [startHandover] = useAsyncAction(async () => {
    const draftKey = getLendDraftKey(generateUuid());
    await saveDraft(database, draftKey, lendDraft);
    showSuccess(t('passOn.returned'));
    navigation.replace(ROUTES.LEND_EQUIPMENT, {draftKey});
  });
  const skipResult = useEffectEvent(startHandover);
  useEffect(() => {
    if (skipsResult) {
      skipResult();
    }
  }, [skipsResult]);

  return skipsResult ? (
    <PendingScreen title={t('passOn.title')} />
  ) : (
    <ReturnResult loans={loans}>
      {canLend && (
        <ActionButton
          variant="secondary"
          label={t('passOn.continue')}
          onPress={startHandover}
        />
      )}
    </ReturnResult>
  );
};

export default NextHandover;
