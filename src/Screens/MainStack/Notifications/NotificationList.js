import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import IconButton from '@components/Buttons/IconButton';
import RecordCard from '@components/Cards/RecordCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {useSyncEngine} from '@providers/AccountContext';
import {markNotificationsRead} from '@sync/notificationReads';
import {
  countUnreadNotifications,
  listNotifications,
} from '@sync/queries/notifications';
import {formatDateTime} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {NOTIFICATION_KIND_STYLES} from './notificationKinds';
import {useNotificationOpener} from './useNotificationOpener';

const URGENT_ICON_PROPS = {icon: 'cancel', fill: 'danger'};

const NotificationListItem = ({notification, onPress}) => {
  const {t} = useTranslation();
  const {kind, title, body, isUrgent, sentAt, isUnread} = notification;
  const iconProps = isUrgent
    ? URGENT_ICON_PROPS
    : NOTIFICATION_KIND_STYLES[kind];
  return (
    <RecordCard
      leading={<IconCircle {...iconProps} size={44} />}
      title={title}
      subtitle={body}
      canTruncateSubtitle={!isUrgent}
      badges={
        isUnread && (
          <StatusBadge
            fill={isUrgent ? 'danger' : 'primary'}
            icon="bell-outline"
            label={t('notifications.unread')}
          />
        )
      }
      note={formatDateTime(sentAt)}
      isDanger={isUrgent && isUnread}
      onPress={onPress}
    />
  );
};

const NotificationList = () => {
  const {t} = useTranslation();
  const [tab, setTab] = useState('all');
  const list = useLocalList(listNotifications, {isUnread: tab === 'unread'});
  const unreadCount = useLocalQuery(countUnreadNotifications);
  const openNotification = useNotificationOpener();
  const {database} = useSyncEngine();
  const [markAllRead] = useAsyncAction(() => markNotificationsRead(database));

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.NotificationList')}
          actions={
            unreadCount > 0 && (
              <IconButton
                icon="check-all"
                color="link"
                label={t('notifications.markAllRead')}
                onPress={markAllRead}
              />
            )
          }>
          <UnderlineTabs
            value={tab}
            onChange={setTab}
            tabs={[
              {value: 'all', label: t('notifications.all')},
              {
                value: 'unread',
                label: t('notifications.unread'),
                count: unreadCount,
              },
            ]}
          />
        </ScreenHeader>
      }>
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title={t(`notifications.empty.${tab}`)}
            message={t('notifications.emptyHint')}
          />
        }
        renderItem={notification => (
          <NotificationListItem
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default NotificationList;
