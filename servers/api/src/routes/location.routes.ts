import type { RoutePlugin } from '../types/route.types';

export const locationRoutes: RoutePlugin = async () => {};
