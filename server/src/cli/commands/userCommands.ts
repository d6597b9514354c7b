import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { mailSettingsSchema, parseSettings } from '../../config.js';
import { recordIdSchema } from '../../modules/admin/field.schemas.js';
import { rejectInput } from '../../modules/admin/inputError.js';
import { getRecord } from '../../modules/admin/records.js';
import {
  hashPassword,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../modules/auth/password.js';
import type { LinkSender } from '../../modules/auth/passwordLink.service.js';
import { createSmtpMailer } from '../../modules/mail/smtpMailer.js';
import { CUSTOMER } from '../../modules/organisation/organisationAdmin.service.js';
import { User } from '../../modules/user/user.entity.js';
import { emailSchema } from '../../modules/user/user.schemas.js';
import { scopeShape, userFieldsSchema } from '../../modules/user/userAdmin.schemas.js';
import {
  createUser,
  disableUser,
  enableUser,
  inviteUser,
  setUserScope,
  signOutUser,
  updateUser,
  USER,
} from '../../modules/user/userAdmin.service.js';
import { defineCommand, type CommandContext, type CommandGroup } from '../command.js';
import {
  defineListCommand,
  defineRecordCommand,
  defineShowCommand,
  type Subject,
} from '../recordCommands.js';

const subject: Subject<User> = {
  type: USER,
  referenceSchema: z
    .string()
    .pipe(z.union([recordIdSchema, emailSchema], 'Must be an id or an e-mail address'))
    .describe('id or e-mail address'),
  exampleReference: 'warehouse@example.com',
  async getByReference(manager, reference) {
    if (!reference.includes('@')) return getRecord(manager, USER, 'user', reference);
    const user = await manager.findOneBy(User, { email: reference });
    return user ?? rejectInput('user', reference, 'No user has this address');
  },
};

async function readPasswordHash(stdin: CommandContext['stdin']): Promise<string> {
  if (stdin.isTTY) rejectInput('passwordStdin', undefined, 'Pipe the password to standard input');
  const password = (await text(stdin)).replace(/\r?\n$/, '');
  if (!newPasswordSchema.safeParse(password).success || password.includes('\n')) {
    const message = `Must be one line of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;
    rejectInput('passwordStdin', undefined, message);
  }
  return hashPassword(password);
}

function createLinkSender(environment: NodeJS.ProcessEnv): LinkSender {
  const { PUBLIC_URL, SMTP_URL, MAIL_FROM } = parseSettings(mailSettingsSchema, environment);
  const mailer = createSmtpMailer(SMTP_URL, MAIL_FROM);
  const explainFailure = (error: Error): never => {
    throw new Error(`The server at SMTP_URL did not accept the invitation: ${error.message}`);
  };
  return {
    publicUrl: PUBLIC_URL,
    mailer: { send: message => mailer.send(message).catch(explainFailure) },
  };
}

function serializeWithNotices({ notices }: CommandContext, user: User): object {
  if (user.role === 'operator' && user.scopeSiteIds.length + user.scopeRoomIds.length === 0) {
    notices.push('The operator has an empty scope, and sees no sensor until "user set-scope".');
  }
  if (!user.passwordHash)
    notices.push(`The user has no password. Run "user invite ${user.email}".`);
  return USER.serialize(user);
}

export const userCommands: CommandGroup = {
  noun: 'user',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a user, who can sign in after "user invite" or with --password-stdin',
      example:
        '--email warehouse@example.com --display-name "Warehouse operator" --role operator --customer-id $CUSTOMER_ID --site-id $SITE_ID',
      schema: userFieldsSchema.partial({ customerId: true }).extend({
        locale: userFieldsSchema.shape.locale.default('en'),
        ...scopeShape,
        passwordStdin: z.boolean().describe('read a password from standard input').optional(),
      }),
      async run(context, { customerId, siteId = [], roomId = [], passwordStdin, ...values }) {
        const user = await createUser(context, {
          ...values,
          customerId: customerId ?? null,
          scopeSiteIds: siteId,
          scopeRoomIds: roomId,
          passwordHash: passwordStdin ? await readPasswordHash(context.stdin) : null,
        });
        return serializeWithNotices(context, user);
      },
    }),
    defineRecordCommand(subject, {
      verb: 'invite',
      summary: 'E-mail a link that sets the password. Needs PUBLIC_URL, SMTP_URL and MAIL_FROM',
      async run(context, user) {
        const sender = createLinkSender(context.environment);
        const invitationExpiresAt = await inviteUser(context, sender, user);
        return { ...USER.serialize(user), invitationExpiresAt };
      },
    }),
    defineListCommand(USER, {
      filters: [CUSTOMER],
      order: { email: 'ASC' },
      columns: ['id', 'email', 'role', 'hasPassword', 'disabledAt', 'displayName'],
    }),
    defineShowCommand(subject),
    defineRecordCommand(subject, {
      verb: 'update',
      summary: "Change a user's details. A new role or customer empties the scope",
      example: '--locale ar',
      schema: userFieldsSchema.partial(),
      run: async (context, user, changes) =>
        serializeWithNotices(context, await updateUser(context, user, changes)),
    }),
    defineRecordCommand(subject, {
      verb: 'set-scope',
      summary: "Replace an operator's sites and rooms",
      example: '--site-id $SITE_ID --room-id $ROOM_ID',
      schema: z.object({
        ...scopeShape,
        empty: z.boolean().describe('remove every site and room').optional(),
      }),
      async run(context, user, { siteId = [], roomId = [], empty }) {
        if (empty && siteId.length + roomId.length > 0) {
          rejectInput('empty', undefined, 'Cannot be combined with --site-id or --room-id');
        }
        const scope = { scopeSiteIds: siteId, scopeRoomIds: roomId };
        return serializeWithNotices(context, await setUserScope(context, user, scope));
      },
    }),
    defineRecordCommand(subject, {
      verb: 'disable',
      summary: "Refuse the user's requests and stop their pushes",
      run: async (context, user) => USER.serialize(await disableUser(context, user)),
    }),
    defineRecordCommand(subject, {
      verb: 'enable',
      summary: 'Undo "user disable"',
      run: async (context, user) => USER.serialize(await enableUser(context, user)),
    }),
    defineRecordCommand(subject, {
      verb: 'sign-out',
      summary: "Revoke the user's sessions and unregister their phones, after one was lost",
      run: async (context, user) => USER.serialize(await signOutUser(context, user)),
    }),
  ],
};
