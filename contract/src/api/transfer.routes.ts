import { defineRoutes } from './route';

export const transferRoutes = defineRoutes({});
