import { defineRoutes } from './route';

export const consoleRoutes = defineRoutes({});
