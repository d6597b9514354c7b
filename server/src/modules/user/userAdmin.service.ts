import type { EntityManager } from 'typeorm';
import { rejectInput } from '../admin/inputError.js';
import {
  createRecord,
  getCustomerRecord,
  getRecord,
  updateRecord,
  type RecordType,
} from '../admin/records.js';
import { auditEvent, type ChangeContext } from '../audit/audit.service.js';
import { PasswordLink } from '../auth/passwordLink.entity.js';
import { sendPasswordLink, type LinkSender } from '../auth/passwordLink.service.js';
import { revokeSessions } from '../auth/session.service.js';
import { Device } from '../device/device.entity.js';
import { CUSTOMER, ROOM, SITE } from '../organisation/organisationAdmin.service.js';
import { serializeUser } from './serializeUser.js';
import { User } from './user.entity.js';

export const USER: RecordType<User> = {
  name: 'user',
  entity: User,
  serialize: user => ({
    ...serializeUser(user),
    hasPassword: user.passwordHash !== null,
    disabledAt: user.disabledAt,
  }),
};

type Scope = Pick<User, 'scopeSiteIds' | 'scopeRoomIds'>;
type Access = Pick<User, 'role' | 'customerId'> & Scope;
type UserChanges = Partial<Pick<User, 'email' | 'displayName' | 'locale' | 'role' | 'customerId'>>;

async function checkEmailUnused(manager: EntityManager, email: string): Promise<void> {
  const other = await manager.findOneBy(User, { email });
  if (other) rejectInput('email', email, `User ${other.id} already has this address`);
}

async function checkAccess(manager: EntityManager, access: Access): Promise<void> {
  const { role, customerId, scopeSiteIds, scopeRoomIds } = access;
  if (role === 'owner') {
    if (customerId) rejectInput('customerId', customerId, 'An owner belongs to no customer');
  } else {
    if (!customerId) rejectInput('customerId', undefined, `Required for the role ${role}`);
    await getRecord(manager, CUSTOMER, 'customerId', customerId);
  }
  if (role !== 'operator') {
    const message = `Only an operator has a scope, and the role is ${role}`;
    if (scopeSiteIds.length > 0) rejectInput('siteId', scopeSiteIds[0], message);
    if (scopeRoomIds.length > 0) rejectInput('roomId', scopeRoomIds[0], message);
  }
  for (const id of scopeSiteIds) await getCustomerRecord(manager, SITE, 'siteId', id, customerId);
  for (const id of scopeRoomIds) await getCustomerRecord(manager, ROOM, 'roomId', id, customerId);
}

export async function createUser(
  context: ChangeContext,
  values: Omit<User, 'id' | 'disabledAt'>
): Promise<User> {
  await checkEmailUnused(context.manager, values.email);
  await checkAccess(context.manager, values);
  return createRecord(context, USER, { ...values, disabledAt: null });
}

/** A new role or customer empties the scope. */
export async function updateUser(
  context: ChangeContext,
  user: User,
  changes: UserChanges
): Promise<User> {
  const { manager } = context;
  const role = changes.role ?? user.role;
  const customerId = changes.customerId ?? (role === 'owner' ? null : user.customerId);
  const keepsScope = role === user.role && customerId === user.customerId;
  const scope = keepsScope ? {} : { scopeSiteIds: [], scopeRoomIds: [] };
  const allChanges = { ...changes, ...scope, customerId };
  await checkAccess(manager, { ...user, ...allChanges });
  if (changes.email && changes.email !== user.email) {
    await checkEmailUnused(manager, changes.email);
    // The old mailbox may belong to somebody else, after a typing error for example.
    await manager.delete(PasswordLink, { userId: user.id });
  }
  return updateRecord(context, USER, user, allChanges);
}

export async function setUserScope(
  context: ChangeContext,
  user: User,
  scope: Scope
): Promise<User> {
  if (user.role !== 'operator') {
    rejectInput('user', user.email, `Only an operator has a scope, and the role is ${user.role}`);
  }
  await checkAccess(context.manager, { ...user, ...scope });
  return updateRecord(context, USER, user, scope, 'set-scope');
}

/** Keeps the sessions and devices, so that the phones ring again as soon as the user is enabled. */
export function disableUser(context: ChangeContext, user: User): Promise<User> {
  return updateRecord(
    context,
    USER,
    user,
    { disabledAt: user.disabledAt ?? context.now },
    'disable'
  );
}

export function enableUser(context: ChangeContext, user: User): Promise<User> {
  return updateRecord(context, USER, user, { disabledAt: null }, 'enable');
}

export async function signOutUser(context: ChangeContext, user: User): Promise<User> {
  await revokeSessions(context.manager, user.id, context.now);
  const { affected } = await context.manager.delete(Device, { userId: user.id });
  await auditEvent(context, {
    subjectType: 'user',
    subjectId: user.id,
    action: 'sign-out',
    oldValues: { deviceCount: affected },
    newValues: { deviceCount: 0 },
  });
  return user;
}

/** Replaces the user's earlier links. Returns the expiry time of the new one. */
export async function inviteUser(
  context: ChangeContext,
  sender: LinkSender,
  user: User
): Promise<Date> {
  const { manager, now } = context;
  if (user.disabledAt) rejectInput('user', user.email, 'The user is disabled');
  await manager.delete(PasswordLink, { userId: user.id });
  const expiresAt = await sendPasswordLink(manager, sender, { purpose: 'invitation', user }, now);
  await auditEvent(context, {
    subjectType: 'user',
    subjectId: user.id,
    action: 'invite',
    oldValues: null,
    newValues: { email: user.email, expiresAt },
  });
  return expiresAt;
}
