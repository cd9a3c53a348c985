import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import StatusBadge from '@components/Badges/StatusBadge';
import SectionCard from '@components/Cards/SectionCard';
import {useToast} from '@providers/ToastProvider';
import {listRecordsByIds} from '@sync/queries/records';
import {formatDay, formatTime} from '@utils/dates';
import {describeError} from '@utils/describeError';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import {isBlocked} from '@domain/restrictions';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import AssetRow from '../Signing/AssetRow';
import ResultScreen from '../Signing/ResultScreen';
import {useLoanLookups} from '../useLoanLookups';
import LoanFollowUps from './LoanFollowUps';
import {useHandoverTitle} from './useHandoverTitle';
import {useRefusalTitle} from './useRefusalTitle';

const isLent = entry => Boolean(entry) && entry.state !== 'refused';

/** The device sends a request's id only after its approval, so the server refuses it only if it is already used. */
const isAlreadyHandedOver = entry =>
  entry.errorCode === 'loan_not_approved' && Boolean(entry.body.loanRequestId);

const OutcomeRow = ({asset, entry}) => {
  const {t} = useTranslation();
  return isLent(entry) ? (
    <AssetRow asset={asset} badge={<ReadinessBadge asset={asset} />} />
  ) : (
    <AssetRow
      asset={asset}
      note={
        entry
          ? t(
              `lend.refusals.${entry.errorCode}`,
              describeError({code: entry.errorCode}),
            )
          : t(`assetStatus.${asset.status}`)
      }
      badge={
        <StatusBadge fill="danger" icon="cancel" label={t('lend.notLent')} />
      }
    />
  );
};

const describeOutcome = (
  t,
  {lentCount, assetCount, lentHint, refusalTitle, blockedAsset},
) => {
  const refusal = {icon: 'hand-back-right-outline', fill: 'danger'};
  if (lentCount === assetCount && blockedAsset) {
    return {
      ...refusal,
      title: t('readiness.blocked'),
      message: t('lend.blockedHint', {name: blockedAsset.name}),
    };
  }
  if (lentCount === assetCount) {
    return {
      icon: 'check-bold',
      fill: 'primary',
      title: t('lend.lent'),
      message: lentHint,
    };
  }
  return lentCount === 0
    ? {
        ...refusal,
        title: refusalTitle,
        message: t('lend.refusedHint'),
      }
    : {
        ...refusal,
        title: t('lend.partlyRefused', {count: assetCount - lentCount}),
        message: t('lend.partlyRefusedHint'),
      };
};

/** `responses` resolves to the outbox entries of the handover. An asset without an entry was not lent. */
const LendResult = ({responses, terms, timeZone}) => {
  const {t} = useTranslation();
  const title = useHandoverTitle();
  const refusalTitle = useRefusalTitle();
  const {showNotice} = useToast();
  const throwInRender = useThrowInRender();
  const {borrowerName} = useLoanLookups(terms);
  const assets = useLocalQuery(listRecordsByIds, 'asset', terms.assetIds);
  const at = useCurrentMinute();
  const [entries, setEntries] = useState(null);

  useEffect(() => {
    responses.then(setEntries, throwInRender);
  }, [responses, throwInRender]);
  // A refusal is final while `responses` is pending, so the user must stay to see it.
  usePreventRemove(!entries, () => showNotice(t('lend.waitingHint')));

  if (!entries || !assets) {
    const outcome = {
      icon: 'timer-sand',
      fill: 'primary',
      title: t('lend.waiting'),
      message: t('lend.waitingHint'),
    };
    return <ResultScreen title={title} outcome={outcome} isLoading />;
  }

  if (entries.length > 0 && entries.every(isAlreadyHandedOver)) {
    const outcome = {
      icon: 'check-bold',
      title: t('collection.titles.fulfilled'),
      message: t('collection.hints.fulfilled'),
    };
    return <ResultScreen title={title} outcome={outcome} />;
  }

  const outcome = describeOutcome(t, {
    lentCount: entries.filter(isLent).length,
    assetCount: terms.assetIds.length,
    blockedAsset: assets.find(asset => isBlocked(asset, {at})),
    refusalTitle,
    lentHint: t('lend.lentHint', {
      name: borrowerName,
      day: formatDay(terms.dueAt, timeZone),
      time: formatTime(terms.dueAt, timeZone),
    }),
  });
  return (
    <ResultScreen title={title} outcome={outcome} assets={assets}>
      {entries.filter(isLent).map(entry => (
        <LoanFollowUps key={entry.id} loanId={entry.id} />
      ))}
      <SectionCard>
        {assets.map(asset => (
          <OutcomeRow
            key={asset.id}
            asset={asset}
            entry={entries.find(entry => entry.assetId === asset.id)}
          />
        ))}
      </SectionCard>
    </ResultScreen>
  );
};

export default LendResult;
