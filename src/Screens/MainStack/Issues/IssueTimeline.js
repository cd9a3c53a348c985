import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FormSection from '@components/Forms/FormSection';
import IconCircle from '@components/Icons/IconCircle';
import PhotoGrid from '@components/Media/PhotoGrid';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {formatDateTime} from '@utils/dates';
import {joinDetails} from '@utils/text';
import {ISSUE_STATUS_STYLES} from './IssueBadges';

const TimelineStep = ({
  icon,
  fill,
  title,
  subtitle,
  isLast = false,
  children,
}) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.step}>
      <View style={styles.marker}>
        <IconCircle icon={icon} fill={fill} size={32} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View style={styles.texts}>
          <AppText variant="label" color={fill ? 'text' : 'secondaryText'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary">{subtitle}</AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

const IssueTimeline = ({issue}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const site = useLookup('site').byId[issue.siteId];
  const describeStep = (userId, instant) =>
    joinDetails(
      usersById[userId]?.name,
      formatDateTime(instant, site?.timeZone),
    );
  return (
    <FormSection title={t('issueDetail.timeline')}>
      <View>
        <TimelineStep
          icon="flag-outline"
          fill="overdue"
          title={t('issueDetail.reported')}
          subtitle={describeStep(issue.reportedBy, issue.reportedAt)}
        />
        {issue.status === 'open' && (
          <TimelineStep icon="clock-outline" title={t('issueDetail.waiting')} />
        )}
        {issue.acknowledgedAt && (
          <TimelineStep
            {...ISSUE_STATUS_STYLES.acknowledged}
            title={t('issueStatus.acknowledged')}
            subtitle={describeStep(issue.acknowledgedBy, issue.acknowledgedAt)}
          />
        )}
        {issue.resolvedAt ? (
          <TimelineStep
            {...ISSUE_STATUS_STYLES.resolved}
            isLast
            title={t('issueStatus.resolved')}
            subtitle={describeStep(issue.resolvedBy, issue.resolvedAt)}>
            <AppText>{issue.resolutionNote}</AppText>
            {issue.resolutionPhotoKeys.length > 0 && (
              <PhotoGrid mediaKeys={issue.resolutionPhotoKeys} />
            )}
          </TimelineStep>
        ) : (
          <TimelineStep
            isLast
            icon="wrench-outline"
            title={t('issueDetail.notResolved')}
          />
        )}
      </View>
    </FormSection>
  );
};

export default IssueTimeline;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    step: {flexDirection: 'row', gap: GAP},
    marker: {alignItems: 'center'},
    connector: {flex: 1, width: 2, backgroundColor: colors.border},
    content: {flex: 1, gap: 8},
    spacedContent: {paddingBottom: 16},
    texts: {justifyContent: 'center', minHeight: 32},
  });
