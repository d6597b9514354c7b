const MAX_LISTED_COUNT = 50;

export class ImportError extends Error {
  constructor(causes: string[]) {
    const omittedCount = causes.length - MAX_LISTED_COUNT;
    const ending = omittedCount > 0 ? [`... and ${omittedCount} more`] : [];
    super(['Nothing was imported.', ...causes.slice(0, MAX_LISTED_COUNT), ...ending].join('\n'));
  }
}
