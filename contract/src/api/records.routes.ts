import { defineRoutes } from './route';

export const recordsRoutes = defineRoutes({});
