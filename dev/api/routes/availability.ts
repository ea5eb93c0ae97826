import type {Routes} from '../route';

export const availabilityRoutes: Routes = {};
