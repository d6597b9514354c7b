import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiError } from './ApiError';
import {
  createFailedState,
  createLoadedState,
  INITIAL_REQUEST_STATE,
  type RequestState,
  type TimestampedData,
} from './RequestState';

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

  function reduceRequests(
    state: RequestsById<Data> = {},
    action: UnknownAction
  ): RequestsById<Data> {
    const getRequest = (id: string): RequestState<Data> => state[id] ?? INITIAL_REQUEST_STATE;

    if (requested.match(action)) {
      const { id } = action.payload;
      return { ...state, [id]: { ...getRequest(id), isLoading: true } };
    }
    if (restored.match(action)) {
      const { id, ...result } = action.payload;
      return { ...state, [id]: { ...getRequest(id), ...result } };
    }
    if (received.match(action)) {
      const { id, ...result } = action.payload;
      return { ...state, [id]: createLoadedState(result) };
    }
    if (failed.match(action)) {
      const { id, error } = action.payload;
      return { ...state, [id]: createFailedState(getRequest(id), error) };
    }
    return state;
  }

  return {
    reducerPath: name,
    reducer: reduceRequests,
    requested,
    restored,
    received,
    failed,
    selectRequest: (state, id) => state[name][id] ?? INITIAL_REQUEST_STATE,
  };
}
