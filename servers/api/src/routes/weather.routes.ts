import type { RoutePlugin } from '../types/route.types';

export const weatherRoutes: RoutePlugin = async () => {};
