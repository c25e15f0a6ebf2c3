/** A request that the player refuses. The reply is `status` with the body `{"error": message}`. */
export class RequestError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}
