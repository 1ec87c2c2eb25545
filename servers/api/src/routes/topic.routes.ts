import type { RoutePlugin } from '../types/route.types';

export const topicRoutes: RoutePlugin = async () => {};
