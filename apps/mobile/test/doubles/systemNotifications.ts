// Stands in for the native half of expo-notifications, so that its JavaScript and our adapter run
// for real. Import it before either. It follows the library's Swift and Kotlin sources.

function createEmitter() {
  const listeners = new Set<[string, (event: unknown) => void]>();
  return {
    __expo_module_name__: 'StandIn',
    addListener(name: string, listener: (event: unknown) => void) {
      const entry: [string, typeof listener] = [name, listener];
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name: string, event: unknown) =>
      listeners.forEach(([wanted, listener]) => wanted === name && listener(event)),
  };
}

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const mockEmitter = createEmitter();
const mockHandler = createEmitter();

const mockSystem = {
  permission: GRANTED,
  scheduled: new Map<string, any>(),
  showing: new Map<string, any>(),
  lastResponse: null as unknown,

  reset() {
    Object.assign(mockSystem, { permission: GRANTED, lastResponse: null });
    mockSystem.scheduled.clear();
    mockSystem.showing.clear();
  },

  /** In the foreground, a due notification shows only if the app's handler says so. */
  deliverDue() {
    for (const [id, request] of mockSystem.scheduled) {
      if (request.trigger.timestamp > Date.now()) continue;
      mockHandler.emit('onHandleNotification', { id, notification: { request } });
    }
  },

  tap(request: unknown) {
    mockSystem.lastResponse = { notification: { request } };
    mockEmitter.emit('onDidReceiveNotificationResponse', mockSystem.lastResponse);
  },
};

export { mockSystem as systemNotifications };

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(identifier: string, content: object, trigger: any) {
    if (!(trigger.timestamp > Date.now())) throw new Error('time interval must be greater than 0');
    mockSystem.scheduled.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id: string) => mockSystem.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockSystem.scheduled.values()],
}));

jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissNotificationAsync: async (id: string) => mockSystem.showing.delete(id),
  getPresentedNotificationsAsync: async () =>
    [...mockSystem.showing.values()].map((request) => ({ request })),
}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () =>
    (mockSystem.permission = { status: 'granted', granted: true, canAskAgain: true }),
}));

jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  ...mockEmitter,
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
}));

jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  ...mockHandler,
  async handleNotificationAsync(id: string, behaviour: any) {
    if (behaviour.shouldShowBanner) mockSystem.showing.set(id, mockSystem.scheduled.get(id));
    mockSystem.scheduled.delete(id);
  },
}));
