/**
 * A model call that produced no usable output. `message` is logged, so it must not contain request
 * or completion text. There is no `cause`, because upstream and parser errors quote that text.
 */
export class ModelError extends Error {
  override readonly name: string = 'ModelError';
}

export class ModelTimeoutError extends ModelError {
  override readonly name = 'ModelTimeoutError';
}
