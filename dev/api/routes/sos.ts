import type {Routes} from '../route';

export const sosRoutes: Routes = {};
