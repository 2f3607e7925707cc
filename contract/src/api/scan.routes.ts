import { defineRoutes } from './route';

export const scanRoutes = defineRoutes({});
