import type {Notifications} from '../Notifications';

export const notifications: Notifications = {};
