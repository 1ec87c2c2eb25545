import { Ajv, type ErrorObject } from 'ajv';
import addFormats from 'ajv-formats';
import fastifyPlugin from 'fastify-plugin';
import { createInvalidParameterError } from '../utils/api-error';

type ValidationError = Pick<
  ErrorObject,
  'keyword' | 'instancePath' | 'params' | 'message'
>;

function createValidationError(
  errors: ValidationError[],
  requestPart: string,
): Error {
  const [firstError] = errors;
  const parameterPath = firstError?.instancePath.split('/').slice(1) ?? [];
  if (firstError?.keyword === 'required') {
    return createInvalidParameterError(
      [...parameterPath, firstError.params.missingProperty].join('.'),
      'is required',
    );
  }
  const allowedValues = errors
    .filter(error => error.keyword === 'const')
    .map(error => error.params.allowedValue);
  const requirement =
    allowedValues.length > 0
      ? `must be one of: ${allowedValues.join(', ')}`
      : firstError?.message;
  return createInvalidParameterError(
    parameterPath.join('.') || requestPart,
    requirement ?? 'is invalid',
  );
}

/** URL parameters are text and need type coercion. JSON bodies must have the right types. */
export const validationPlugin = fastifyPlugin(async app => {
  // With strictNumbers, Ajv coerces "1e999" to Infinity and then skips its range check.
  const urlValidator = addFormats(
    new Ajv({ coerceTypes: true, strictNumbers: false }),
  );
  const bodyValidator = addFormats(new Ajv());
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyValidator : urlValidator).compile(schema),
  );
  app.setSchemaErrorFormatter(createValidationError);
});
