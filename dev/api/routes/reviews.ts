import type {Routes} from '../route';

export const reviewRoutes: Routes = {};
