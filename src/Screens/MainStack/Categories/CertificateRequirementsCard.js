import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import Icon from '@components/Icons/Icon';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {formatDate} from '@utils/dates';

const CertificateRequirementsCard = ({
  category: {id, certificateRequirements},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const typesById = useLookup('certificateType').byId;
  const openForm = certificateTypeId =>
    navigation.navigate(ROUTES.CERTIFICATE_REQUIREMENT_FORM, {
      categoryId: id,
      certificateTypeId,
    });

  return (
    <SectionCard
      title={t('certificateRequirements.title')}
      action={{
        label: t('certificateRequirements.addShort'),
        onPress: () => openForm(),
      }}>
      {certificateRequirements.length === 0 && (
        <TextRow text={t('certificateRequirements.none')} />
      )}
      {certificateRequirements.map(({certificateTypeId, requiredFrom}) => (
        <ListRow
          key={certificateTypeId}
          leading={<Icon name="certificate-outline" color="link" />}
          title={typesById[certificateTypeId]?.name}
          subtitle={t('certificateRequirements.from', {
            date: formatDate(requiredFrom),
          })}
          onPress={() => openForm(certificateTypeId)}
        />
      ))}
    </SectionCard>
  );
};

export default CertificateRequirementsCard;
