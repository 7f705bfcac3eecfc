import { getHoursAgo, type SeedStep } from './steps';

/** The two demo logins have read their inbox up to yesterday, as real players would have. */
export function createNotificationSteps(): SeedStep[] {
  return ['maya', 'sofia'].map((userId) => ({
    time: getHoursAgo(30),
    async run({ collections }) {
      const notificationRefs = await collections.getNotifications(userId).listDocuments();
      await Promise.all(notificationRefs.map((notificationRef) => notificationRef.update({ isRead: true })));
    },
  }));
}
