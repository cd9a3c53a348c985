import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import PhotoGrid from '@components/Media/PhotoGrid';
import AppText from '@components/Text/AppText';
import {ROUTES} from '@constants/routeNames';
import {GAP} from '@constants/sizing';
import IssueBadges from './IssueBadges';

const IssueEvidenceCard = ({issue}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard>
      <View style={styles.evidence}>
        <View style={styles.badges}>
          <IssueBadges issue={issue} />
        </View>
        <AppText>{issue.description}</AppText>
        {issue.photoKeys.length > 0 && (
          <PhotoGrid mediaKeys={issue.photoKeys} />
        )}
      </View>
      {issue.inspectionId && (
        <ListRow
          leading={<Icon name="clipboard-alert-outline" color="link" />}
          title={t('issueDetail.viewInspection')}
          onPress={() =>
            navigation.navigate(
              ROUTES.INSPECTION_DETAIL,
              {id: issue.inspectionId},
              {pop: true},
            )
          }
        />
      )}
      {issue.certificateId && (
        <ListRow
          leading={<Icon name="certificate-outline" color="link" />}
          title={t('defects.viewCertificate')}
          onPress={() =>
            navigation.navigate(
              ROUTES.CERTIFICATE_DETAIL,
              {id: issue.certificateId},
              {pop: true},
            )
          }
        />
      )}
    </SectionCard>
  );
};

export default IssueEvidenceCard;

const styles = StyleSheet.create({
  evidence: {gap: GAP, paddingVertical: GAP},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
