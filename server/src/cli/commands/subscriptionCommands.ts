import { CUSTOMER } from '../../modules/organisation/organisationAdmin.service.js';
import { newSubscriptionSchema } from '../../modules/subscription/subscriptionAdmin.schemas.js';
import {
  createSubscription,
  renewSubscription,
  SUBSCRIPTION,
  updateSubscription,
} from '../../modules/subscription/subscriptionAdmin.service.js';
import { defineCommand, type CommandGroup } from '../command.js';
import {
  createSubjectById,
  defineListCommand,
  defineRecordCommand,
  defineShowCommand,
} from '../recordCommands.js';

const subject = createSubjectById(SUBSCRIPTION);

export const subscriptionCommands: CommandGroup = {
  noun: 'subscription',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a subscription of a customer',
      example:
        '--customer-id $CUSTOMER_ID --plan Standard --start-date 2027-01-01 --end-date 2027-12-31',
      schema: newSubscriptionSchema,
      run: createSubscription,
    }),
    defineListCommand(SUBSCRIPTION, { filters: [CUSTOMER], order: { endDate: 'ASC' } }),
    defineShowCommand(subject),
    defineRecordCommand(subject, {
      verb: 'update',
      summary: "Change a subscription's plan or dates",
      example: '--plan Premium',
      schema: newSubscriptionSchema.omit({ customerId: true }).partial(),
      run: updateSubscription,
    }),
    defineRecordCommand(subject, {
      verb: 'renew',
      summary: 'Extend a subscription to a later end date',
      example: '--end-date 2028-12-31',
      schema: newSubscriptionSchema.pick({ endDate: true }),
      run: (context, subscription, { endDate }) =>
        renewSubscription(context, subscription, endDate),
    }),
  ],
};
