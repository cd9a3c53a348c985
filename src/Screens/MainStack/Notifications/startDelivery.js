import {BACKGROUND_WORK_DELAY_MS} from '@constants/timing';
import {createAlertScheduler} from '@sync/alerts/alertScheduler';
import {createRetryingJob} from '@sync/retryingJob';
import {subscribeToClockOffset} from '@utils/clock';
import {createTimer} from '@utils/createTimer';

const PUSH_TOKEN_URL = '/me/push-token';
// A pull commits page by page, and one plan after the burst is enough.
const REPLAN_DELAY_MS = 500;

/** Registers the device for the pushes of `account` and keeps its local reminders current. */
export const startDelivery = ({
  account: {httpClient, syncEngine},
  platformServices: {network, pushService, systemNotifications},
}) => {
  const {database} = syncEngine;
  const scheduler = createAlertScheduler({database, systemNotifications});
  const tokenPromise = pushService.register(syncEngine);
  const tokenJob = createRetryingJob(async () =>
    httpClient.sendRequest({
      method: 'PUT',
      url: PUSH_TOKEN_URL,
      data: {token: await tokenPromise},
    }),
  );
  const reminderJob = createRetryingJob(scheduler.updateAlerts);
  const firstPlanTimer = createTimer(reminderJob.startJob);
  const replanTimer = createTimer(reminderJob.runJob);

  const subscriptions = [
    // If the system refuses to show a push, it is still in the notification list.
    pushService.onMessage(message =>
      Promise.allSettled([scheduler.showPush(message), reminderJob.runJob()]),
    ),
    database.subscribeToChanges(
      () =>
        !replanTimer.isPending() && replanTimer.scheduleCall(REPLAN_DELAY_MS),
    ),
    network.subscribeToForeground(reminderJob.runJob),
    subscribeToClockOffset(reminderJob.runJob),
    // A restored server may have lost the token, and a failed registration need not wait for its backoff.
    syncEngine.subscribeToMessages(
      ({type}) => type === 'ready' && tokenJob.runJob(),
    ),
  ];
  tokenJob.startJob();
  firstPlanTimer.scheduleCall(BACKGROUND_WORK_DELAY_MS);

  /** Leaves the scheduled reminders in place, as closing the app does. */
  const pauseDelivery = () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    firstPlanTimer.cancelCall();
    replanTimer.cancelCall();
    tokenJob.stopJob();
    reminderJob.stopJob();
  };

  /** If the request fails, the server deletes the token when the session is revoked. */
  const endDelivery = () => {
    pauseDelivery();
    return Promise.allSettled([
      scheduler.clearAlerts(),
      pushService.unregister(),
      httpClient.sendRequest({method: 'DELETE', url: PUSH_TOKEN_URL}),
    ]);
  };

  return {pauseDelivery, endDelivery};
};
