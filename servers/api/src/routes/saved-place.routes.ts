import type { RoutePlugin } from '../types/route.types';

export const savedPlaceRoutes: RoutePlugin = async () => {};
