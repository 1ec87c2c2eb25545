import type { RoutePlugin } from '../types/route.types';

export const subscriptionRoutes: RoutePlugin = async () => {};
