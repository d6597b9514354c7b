import { isUnavailableError, type ApiError } from './ApiError';

/** Server data with the state of its latest request. */
export interface RequestState<Data> {
  data: Data | null;
  /** When `data` was received, in epoch milliseconds. */
  updatedAt: number | null;
  isLoading: boolean;
  error: ApiError | null;
}

export interface TimestampedData<Data> {
  data: Data;
  updatedAt: number;
}

export const INITIAL_REQUEST_STATE: RequestState<never> = {
  data: null,
  updatedAt: null,
  isLoading: false,
  error: null,
};

export function createLoadedState<Data>(result: TimestampedData<Data>): RequestState<Data> {
  return { ...result, isLoading: false, error: null };
}

/** Keeps the previous data, unless the user may no longer see it. */
export function createFailedState<Data>(
  request: RequestState<Data>,
  error: ApiError
): RequestState<Data> {
  const retained = isUnavailableError(error) ? INITIAL_REQUEST_STATE : request;
  return { ...retained, isLoading: false, error };
}
