import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useRetentionPeriod} from './useRetentionPeriod';

/** `translationKey` holds a `title`, and a `{title, text}` for each key of `icons`. */
const ExplanationCard = ({translationKey, icons}) => {
  const {t} = useTranslation();
  const period = useRetentionPeriod();
  return (
    <SectionCard title={t(`${translationKey}.title`, {period})}>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} />}
          title={t(`${translationKey}.${key}.title`)}
          subtitle={t(`${translationKey}.${key}.text`, {period})}
        />
      ))}
    </SectionCard>
  );
};

export default ExplanationCard;
