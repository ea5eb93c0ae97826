import type {Routes} from '../route';

export const timeOffRoutes: Routes = {};
