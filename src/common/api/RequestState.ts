import type { ApiError } from './ApiError';

/** Server data with the state of its latest request. A failure keeps the previous data. */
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
