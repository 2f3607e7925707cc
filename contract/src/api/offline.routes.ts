import { defineRoutes } from './route';

export const offlineRoutes = defineRoutes({});
