import type {Notifications} from '../../src/services/Notifications';

export class FakeNotifications implements Notifications {}
