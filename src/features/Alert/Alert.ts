import type { ApiSchema } from '~/common/api/ApiClient';

export type AlertStatus = ApiSchema<'AlertStatus'>;
export type AlertSeverity = ApiSchema<'AlertSeverity'>;

export type AlertNote = ApiSchema<'AlertAction'> & { isPending?: boolean };

/** The server's alert, with the user's queued responses applied and marked as pending. */
export type Alert = Omit<ApiSchema<'Alert'>, 'actions'> & {
  actions: AlertNote[];
  isAcknowledgePending?: boolean;
  isResolvePending?: boolean;
};

/** In lifecycle order. */
export const ALERT_STATUSES = ['open', 'acknowledged', 'resolved'] as const;

export const ALERT_SEVERITIES = ['critical', 'warning', 'offline'] as const;

export function isOngoingCritical({ severity, endedAt }: Alert): boolean {
  return severity === 'critical' && endedAt === null;
}

export function needsNote({ severity, actions }: Pick<Alert, 'severity' | 'actions'>): boolean {
  return severity === 'critical' && actions.length === 0;
}

/** A status only advances and notes are only added, so a copy with less of either is older. */
export function isOlderCopy(alert: Alert, otherCopy: Alert): boolean {
  return (
    ALERT_STATUSES.indexOf(alert.status) < ALERT_STATUSES.indexOf(otherCopy.status) ||
    alert.actions.length < otherCopy.actions.length
  );
}
