import type {Routes} from '../route';

export const calendarFeedRoutes: Routes = {};
