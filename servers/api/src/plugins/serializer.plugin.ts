import { once } from 'es-toolkit';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';

/** Builds Fastify's usual serializers at first use: building them all is most of createApp's time. */
export const serializerPlugin = fastifyPlugin(async app => {
  app.setSerializerCompiler<Schema>(({ schema }) => {
    const getSerializer = once(() => buildSerializer(schema));
    return data => getSerializer()(data);
  });
});
