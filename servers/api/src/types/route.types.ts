import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { AppDependencies } from './dependency.types';

export type RoutePlugin = FastifyPluginAsyncTypebox<AppDependencies>;
