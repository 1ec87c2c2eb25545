import type { RoutePlugin } from '../types/route.types';

export const searchRoutes: RoutePlugin = async () => {};
