import { create } from 'zustand';

import type { NotificationPermission } from '@/lib/notifier/types';
import { createQueue } from '@/lib/queue';
import { recordTitle } from '@/lib/recordTitle';
import { alertId, planAlerts } from '@/lib/rules/alerts';

import { all, bestEffort, inTurn, put, useAppStore } from './appStore';
import { services } from './services';

interface NotificationState {
  /** Undefined until the system has answered. */
  permission?: NotificationPermission;
  /** The system refused to schedule or cancel something the last time. */
  failed: boolean;
}

export const useNotificationState = create<NotificationState>()(() => ({ failed: false }));

/** A system that has not answered by then is reported, and holds up no later attempt. */
const PATIENCE_MS = 15_000;

// A queue of its own, so that a save never waits behind 60 calls to the system.
const oneAtATime = createQueue();
/** What each notification said when this run scheduled it, so that a renamed one is redone. */
const scheduledAs = new Map<string, string>();

const recordIds = (live: Set<string>) =>
  inTurn(() =>
    put(
      'reminders',
      all('reminders').flatMap((reminder) => {
        const notificationId = live.has(alertId(reminder)) ? alertId(reminder) : null;
        return notificationId === reminder.notificationId ? [] : [{ ...reminder, notificationId }];
      }),
    ),
  );

async function reconcile(): Promise<boolean> {
  const { notifier } = services;
  const permission = await notifier.permissionStatus();
  useNotificationState.setState({ permission });

  const known = new Set(await notifier.list());
  const worded = all('reminders').map((one) => ({ ...one, title: recordTitle(one) }));
  const { schedule, keep } = planAlerts(worded, all('pets'), Date.now());
  const live = new Set([...known].filter((id) => keep.has(id)));

  const cancelled = await Promise.allSettled(
    [...known].filter((id) => !keep.has(id)).map((id) => notifier.cancel(id)),
  );
  const scheduled = await Promise.allSettled(
    (permission === 'granted' ? schedule : []).map(async (alert) => {
      const wording = JSON.stringify(alert);
      if (live.has(alert.id) && scheduledAs.get(alert.id) === wording) return;
      live.add(await notifier.schedule(alert));
      scheduledAs.set(alert.id, wording);
    }),
  );

  await bestEffort(recordIds(live));
  return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
}

const reconcileInTime = () =>
  new Promise<boolean>((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    void reconcile()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Makes what is scheduled match what is stored. Never rejects: a failure shows as a banner. */
export const reconcileNotifications = () =>
  oneAtATime(async () => {
    // Before a load the store is empty, and matching that would cancel everything.
    if (useAppStore.getState().status !== 'ready') return;
    const succeeded = await reconcileInTime().catch(() => false);
    useNotificationState.setState({ failed: !succeeded });
  });

/**
 * For launch and foreground. Android still lists alarms that a force-stop has cleared, and makes
 * an alarm exact only if it was allowed to when it was set, so everything is scheduled afresh.
 */
export function rescheduleNotifications() {
  scheduledAs.clear();
  return reconcileNotifications();
}

/** Shows the system's question if it can still be shown, then schedules what it allows. */
export async function askForNotifications() {
  await reconcileNotifications();
  if (useNotificationState.getState().permission !== 'askable') return;
  await bestEffort(services.notifier.requestPermission());
  await reconcileNotifications();
}

export const onNotificationTap = (listener: (petId: string, alertId: string) => void) =>
  services.notifier.onTap(listener);
