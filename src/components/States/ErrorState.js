import {NavigationRouteContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '@utils/describeError';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import EmptyState from './EmptyState';

const STATES_BY_CODE = {
  network_error: {
    icon: 'cloud-off-outline',
    titleKey: 'states.offline',
    isRetryable: true,
  },
  permission_denied: {icon: 'lock-outline', titleKey: 'states.accessDenied'},
  not_found: {icon: 'file-question-outline', titleKey: 'states.notFound'},
};
const DEFAULT_STATE = {
  icon: 'alert-circle-outline',
  titleKey: 'states.failed',
  isRetryable: true,
};
// A notification can outlive its recipient's access to the record, as after a reassignment.
const OUTDATED_NOTIFICATION_STATE = {
  icon: 'bell-check-outline',
  titleKey: 'notifications.outdated',
  messageKey: 'notifications.outdatedHint',
};

const selectState = (error, route) =>
  error.code === 'not_found' && route?.params?.isFromNotification
    ? OUTDATED_NOTIFICATION_STATE
    : (STATES_BY_CODE[error.code] ?? DEFAULT_STATE);

/** The offline, access denied, not found and error states, chosen by `error.code`. */
const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  const route = useContext(NavigationRouteContext);
  const {icon, titleKey, messageKey, isRetryable} = selectState(error, route);
  const [retryRequest, isRetrying] = useAsyncAction(onRetry);
  const message = messageKey ? t(messageKey) : describeError(error);
  useAnnouncement(`${t(titleKey)}. ${message}`);

  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    variant: 'secondary',
    isLoading: isRetrying,
    onPress: retryRequest,
  };
  return (
    <EmptyState
      icon={icon}
      title={t(titleKey)}
      message={message}
      action={isRetryable && onRetry ? retryAction : undefined}
    />
  );
};

export default ErrorState;
