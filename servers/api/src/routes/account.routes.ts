import type { RoutePlugin } from '../types/route.types';

export const accountRoutes: RoutePlugin = async () => {};
