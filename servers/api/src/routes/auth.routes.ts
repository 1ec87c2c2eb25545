import type { RoutePlugin } from '../types/route.types';

export const authRoutes: RoutePlugin = async () => {};
