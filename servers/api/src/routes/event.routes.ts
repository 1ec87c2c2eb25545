import type { RoutePlugin } from '../types/route.types';

export const eventRoutes: RoutePlugin = async () => {};
