import type { RoutePlugin } from '../types/route.types';

export const photoRoutes: RoutePlugin = async () => {};
