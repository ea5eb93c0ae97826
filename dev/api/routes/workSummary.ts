import type {Routes} from '../route';

export const workSummaryRoutes: Routes = {};
