import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { isUnavailableError, type ApiError } from './ApiError';
import { INITIAL_REQUEST_STATE, type RequestState, type TimestampedData } from './RequestState';

/** The id of a resource that takes no parameter, such as a list. */
export const SINGLETON_ID = 'all';

type RequestsById<Data> = Record<string, RequestState<Data>>;

export interface RequestSlice<Name extends string, Data> {
  reducerPath: Name;
  reducer: Reducer<RequestsById<Data>>;
  requested: ActionCreatorWithPayload<{ id: string }>;
  restored: ActionCreatorWithPayload<TimestampedData<Data> & { id: string }>;
  received: ActionCreatorWithPayload<TimestampedData<Data> & { id: string }>;
  failed: ActionCreatorWithPayload<{ id: string; error: ApiError }>;
  selectRequest(state: Record<Name, RequestsById<Data>>, id: string): RequestState<Data>;
}

/** A slice that holds read-only server data by id, with the state of each id's latest request. */
export function createRequestSlice<Name extends string, Data>(
  name: Name
): RequestSlice<Name, Data> {
  type Result = { id: string; data: Data; updatedAt: number };
  const requested = createAction<{ id: string }, string>(`${name}/requested`);
  const restored = createAction<Result, string>(`${name}/restored`);
  const received = createAction<Result, string>(`${name}/received`);
  const failed = createAction<{ id: string; error: ApiError }, string>(`${name}/failed`);

  function reducer(state: RequestsById<Data> = {}, action: UnknownAction): RequestsById<Data> {
    const update = (id: string, changes: Partial<RequestState<Data>>): RequestsById<Data> => ({
      ...state,
      [id]: { ...(state[id] ?? INITIAL_REQUEST_STATE), ...changes },
    });

    if (requested.match(action)) return update(action.payload.id, { isLoading: true });
    if (restored.match(action)) {
      const { id, ...result } = action.payload;
      return update(id, result);
    }
    if (received.match(action)) {
      const { id, ...result } = action.payload;
      return update(id, { ...result, isLoading: false, error: null });
    }
    if (failed.match(action)) {
      const { id, error } = action.payload;
      const discardedData = isUnavailableError(error) ? INITIAL_REQUEST_STATE : {};
      return update(id, { ...discardedData, isLoading: false, error });
    }
    return state;
  }

  return {
    reducerPath: name,
    reducer,
    requested,
    restored,
    received,
    failed,
    selectRequest: (state, id) => state[name][id] ?? INITIAL_REQUEST_STATE,
  };
}
