import type { RoutePlugin } from '../types/route.types';

export const guideRoutes: RoutePlugin = async () => {};
