import type { RoutePlugin } from '../types/route.types';

export const ratingRoutes: RoutePlugin = async () => {};
