import type {Routes} from '../route';

export const activityRoutes: Routes = {};
