import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime, formatDay, formatTime} from '@utils/dates';
import {joinDetails, joinLines} from '@utils/text';
import {useLoanLookups} from '../useLoanLookups';
import {WRITE_OFF_ICONS} from '../writeOffIcons';

/** What happened to a loan after it was signed, oldest first. Renders nothing if there is no change. */
const LoanChangesCard = ({loan}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const {timeZone} = useLoanLookups(loan);
  const {writeOff} = loan;
  const changes = [
    loan.conflictReason && {
      icon: 'call-split',
      title: t(`loanRecord.conflictReasons.${loan.conflictReason}`),
      at: loan.receivedAt,
    },
    loan.settledAt && {
      icon: 'scale-balance',
      title: t('loanRecord.settled'),
      note: loan.settlementNote,
      userId: loan.settledBy,
      at: loan.settledAt,
    },
    writeOff && {
      icon: WRITE_OFF_ICONS[writeOff.outcome],
      title: t(`writeOff.titles.${writeOff.outcome}`),
      note: joinLines(
        writeOff.note,
        writeOff.reference &&
          t('writeOff.referenceNote', {reference: writeOff.reference}),
      ),
      userId: writeOff.userId,
      at: writeOff.writtenOffAt,
    },
    loan.reviewedAt && {
      icon: 'check',
      title: t('returnReview.done'),
      userId: loan.reviewedBy,
      at: loan.reviewedAt,
    },
    ...loan.extensions.map(({dueAt, reason, userId, extendedAt}) => ({
      icon: 'calendar-arrow-right',
      title: t('loanRecord.extended', {
        day: formatDay(dueAt, timeZone),
        time: formatTime(dueAt, timeZone),
      }),
      note: reason,
      userId,
      at: extendedAt,
    })),
  ]
    .filter(Boolean)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  return changes.length === 0 ? null : (
    <SectionCard title={t('loanRecord.history')}>
      {changes.map(({icon, title, note, userId, at}) => (
        <ListRow
          key={at}
          leading={<IconCircle icon={icon} />}
          title={title}
          subtitle={joinLines(
            note,
            joinDetails(usersById[userId]?.name, formatDateTime(at, timeZone)),
          )}
        />
      ))}
    </SectionCard>
  );
};

export default LoanChangesCard;
