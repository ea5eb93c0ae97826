import type {Notifications} from '../../../src/services/Notifications';

export const notifications: Notifications = {};
