import { getErrorMessage } from '../utils/error.utils';

export function parseJson(text: string): unknown {
  if (text.trimStart().startsWith('<')) {
    throw new Error('the file is HTML or XML, not JSON');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `the file is truncated or not valid JSON: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}
