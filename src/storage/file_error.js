/**
 * The failure of a `GraphFiles` operation. `code` is one of 'notFound', 'alreadyExists',
 * 'invalidEncoding', 'invalidPath', 'noSpace', 'permissionDenied' and 'ioFailure'.
 */
export class FileError extends Error {
  constructor(code, path, options) {
    super(`File operation failed with code ${code} for path "${path}"`, options);
    this.name = 'FileError';
    this.code = code;
    this.path = path;
  }
}

/** Resolves with the result of `operation`, or with `fallback` when its path does not exist. */
export async function catchNotFound(operation, fallback) {
  try {
    return await operation;
  } catch (error) {
    if (error.code === 'notFound') {
      return fallback;
    }
    throw error;
  }
}
