/** An error whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function createInvalidParameterError(
  parameterName: string,
  requirement: string,
): ApiError {
  return new ApiError(
    400,
    'invalid_parameter',
    `${parameterName} ${requirement}`,
  );
}
