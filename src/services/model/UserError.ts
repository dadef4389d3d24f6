/** An expected failure. `message` and `detail` are written for the user and shown as they are. */
export class UserError extends Error {
  readonly detail: string;

  constructor(message: string, detail: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserError';
    this.detail = detail;
  }
}
