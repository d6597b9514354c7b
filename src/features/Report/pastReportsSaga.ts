import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { getServices, readDurable, updateDurable } from '~/common/saga/context';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import {
  pastReportsChanged,
  pastReportsFailed,
  pastReportsRequested,
  reportDeletionRequested,
} from './pastReportsSlice';
import type { ReportFile } from './Report';
import { getReportDirectory } from './reportFiles';

const PAST_REPORTS_ENTRY: StorageEntry<ReportFile[]> = { key: 'reports', version: 1 };

/** Throws when the list cannot be stored. */
export function* updatePastReports(
  changeReports: (reports: ReportFile[]) => ReportFile[]
): SagaGenerator<void> {
  const reports = yield* updateDurable(PAST_REPORTS_ENTRY, stored => changeReports(stored ?? []));
  yield* put(pastReportsChanged(reports));
}

function* loadPastReports(): SagaGenerator<void> {
  try {
    yield* put(pastReportsChanged((yield* readDurable(PAST_REPORTS_ENTRY)) ?? []));
  } catch (error) {
    console.warn('Reading the list of reports failed', error);
    yield* put(pastReportsFailed('unreadable'));
  }
}

function* deleteReport({ payload: reportId }: PayloadAction<string>): SagaGenerator<void> {
  const { files } = yield* getServices();
  try {
    // Files first: a listed report without files can be deleted again, unlisted files cannot.
    yield* call(() => files.removeDirectory(getReportDirectory(reportId)));
    yield* updatePastReports(reports => reports.filter(({ id }) => id !== reportId));
  } catch (error) {
    console.warn(`Deleting report ${reportId} failed`, error);
    yield* put(pastReportsFailed('deleteFailed'));
  }
}

export function* watchPastReports(): SagaGenerator<void> {
  yield* takeEvery(pastReportsRequested, loadPastReports);
  yield* takeEvery(reportDeletionRequested, deleteReport);
  yield* loadPastReports();
}
