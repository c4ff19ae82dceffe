export {getPermissionReason} from './model/permissionReason';
export {useMarkSubjectRead} from './model/useMarkSubjectRead';
export {useUnreadNotificationCount} from './model/useUnreadNotificationCount';
export {NotificationBell} from './ui/NotificationBell';
export {NotificationPermissionBanner} from './ui/NotificationPermissionBanner';
