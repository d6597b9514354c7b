import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReportFile } from './Report';

interface PastReportsState {
  /** Newest first. Null until the list has been read from storage. */
  items: ReportFile[] | null;
  failure: 'unreadable' | 'deleteFailed' | null;
}

const initialState: PastReportsState = { items: null, failure: null };

export const pastReportsSlice = createSlice({
  name: 'pastReports',
  initialState,
  reducers: {
    pastReportsRequested(state) {
      state.failure = null;
    },
    reportDeletionRequested(state, _: PayloadAction<string>) {
      state.failure = null;
    },
    pastReportsChanged: (_, action: PayloadAction<ReportFile[]>) => ({
      items: action.payload,
      failure: null,
    }),
    pastReportsFailed(state, action: PayloadAction<PastReportsState['failure']>) {
      state.failure = action.payload;
    },
  },
  selectors: {
    selectPastReports: state => state,
    selectPastReport: (state, reportId: string) => state.items?.find(({ id }) => id === reportId),
  },
});

export const {
  pastReportsRequested,
  reportDeletionRequested,
  pastReportsChanged,
  pastReportsFailed,
} = pastReportsSlice.actions;

export const { selectPastReports, selectPastReport } = pastReportsSlice.selectors;
