// A browser has no scheduled alerts: the timer on the page is all there is.
const nothing = async () => {};

export const scheduleRestAlerts = nothing;
export const cancelRestAlerts = nothing;
export const cancelRestAlert = nothing;
export const openAlarmSettings = nothing;
export const openNotificationSettings = nothing;
export const alertPermissions = async () => ({notifications: true, exactAlarms: true});
export const requestNotifications = alertPermissions;
