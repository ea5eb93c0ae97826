import type {Routes} from '../route';

export const deletionRoutes: Routes = {};
