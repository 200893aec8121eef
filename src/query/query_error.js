/** Invalid query text. The message is written for the user and is shown below the query. */
export class QueryError extends Error {
  constructor(message) {
    super(message);
    this.name = 'QueryError';
  }
}
