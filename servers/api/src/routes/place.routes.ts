import type { RoutePlugin } from '../types/route.types';

export const placeRoutes: RoutePlugin = async () => {};
