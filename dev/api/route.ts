import type {ErrorBody, ErrorReason} from '../../src/api';
import type {ApiRecords} from './records';

export interface RouteRequest<Body = unknown, Params = unknown> {
  records: ApiRecords;
  /** The path segment that matched `{id}`. */
  id: string;
  body: Body;
  params: Params;
}

/** Handlers by method and path, such as `GET /bookings/{id}`. Each returns the response body. */
export type Routes = Record<
  string,
  (request: RouteRequest<never, never>) => unknown
>;

/** Thrown by a handler to answer with an error. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    status: number,
    reason: ErrorReason,
    fields: Partial<ErrorBody> = {},
  ) {
    super(`The in-memory API refused the request with ${reason}.`);
    this.status = status;
    this.body = {reason, detail: this.message, ...fields};
  }
}

export const getRecord = <Item extends {id: string}>(
  items: Item[],
  id: string,
): Item => {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Refusal(404, 'not_found');
  }
  return item;
};
