import { z } from 'zod';
import { rejectInput } from '../admin/inputError.js';
import { createRecord, getRecord, updateRecord, type RecordType } from '../admin/records.js';
import type { ChangeContext } from '../audit/audit.service.js';
import { CUSTOMER } from '../organisation/organisationAdmin.service.js';
import { Subscription } from './subscription.entity.js';
import type { newSubscriptionSchema } from './subscriptionAdmin.schemas.js';

export const SUBSCRIPTION: RecordType<Subscription> = {
  name: 'subscription',
  entity: Subscription,
  serialize: subscription => subscription,
};

function checkPeriod({ startDate, endDate }: Pick<Subscription, 'startDate' | 'endDate'>): void {
  if (endDate < startDate) {
    rejectInput('endDate', endDate, `Must not be before the start date ${startDate}`);
  }
}

export async function createSubscription(
  context: ChangeContext,
  values: z.output<typeof newSubscriptionSchema>
): Promise<Subscription> {
  await getRecord(context.manager, CUSTOMER, 'customerId', values.customerId);
  checkPeriod(values);
  return createRecord(context, SUBSCRIPTION, values);
}

export function updateSubscription(
  context: ChangeContext,
  subscription: Subscription,
  changes: Partial<Omit<Subscription, 'id' | 'customerId'>>
): Promise<Subscription> {
  checkPeriod({ ...subscription, ...changes });
  return updateRecord(context, SUBSCRIPTION, subscription, changes);
}

export function renewSubscription(
  context: ChangeContext,
  subscription: Subscription,
  endDate: string
): Promise<Subscription> {
  if (endDate <= subscription.endDate) {
    rejectInput('endDate', endDate, `Must be after the current end date ${subscription.endDate}`);
  }
  return updateRecord(context, SUBSCRIPTION, subscription, { endDate }, 'renew');
}
