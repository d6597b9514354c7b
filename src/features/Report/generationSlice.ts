import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';

import type { ReportOptions } from './Report';

export type GenerationStep = 'loading' | 'layout' | 'printing';

export interface GenerationProgress {
  step: GenerationStep;
  loadedSensorCount: number;
  sensorCount: number;
}

export type Generation =
  | { status: 'idle' }
  | { status: 'running'; progress: GenerationProgress }
  | { status: 'tooLarge'; options: ReportOptions; rowCount: number }
  /** `error` is null when the phone failed, and not a request. */
  | { status: 'failed'; options: ReportOptions; error: ApiError | null }
  | { status: 'completed'; reportId: string };

export type GenerationResult = Exclude<Generation, { status: 'idle' | 'running' }>;

export const generationSlice = createSlice({
  name: 'reportGeneration',
  initialState: (): Generation => ({ status: 'idle' }),
  reducers: {
    reportRequested: (_, { payload }: PayloadAction<ReportOptions>): Generation => ({
      status: 'running',
      progress: { step: 'loading', loadedSensorCount: 0, sensorCount: payload.sensorIds.length },
    }),
    generationProgressed(state, { payload }: PayloadAction<Partial<GenerationProgress>>) {
      if (state.status === 'running') Object.assign(state.progress, payload);
    },
    generationEnded: (_, { payload }: PayloadAction<GenerationResult>): Generation => payload,
    /** Cancels a running generation, or clears the result of an ended one. */
    generationDismissed: (): Generation => ({ status: 'idle' }),
  },
  selectors: { selectGeneration: state => state },
});

export const { reportRequested, generationProgressed, generationEnded, generationDismissed } =
  generationSlice.actions;

export const { selectGeneration } = generationSlice.selectors;
