import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { isSameName } from '../admin/field.schemas.js';
import { rejectInput } from '../admin/inputError.js';
import { createRecord, getRecord, updateRecord, type RecordType } from '../admin/records.js';
import type { ChangeContext } from '../audit/audit.service.js';
import { Customer } from './customer.entity.js';
import { customerSchema, roomSchema, siteSchema } from './organisation.schemas.js';
import type { newRoomSchema, newSiteSchema } from './organisationAdmin.schemas.js';
import { Room } from './room.entity.js';
import { Site } from './site.entity.js';

export const CUSTOMER: RecordType<Customer> = {
  name: 'customer',
  entity: Customer,
  serialize: customer => customerSchema.parse(customer),
};
export const SITE: RecordType<Site> = {
  name: 'site',
  entity: Site,
  serialize: site => siteSchema.parse(site),
};
export const ROOM: RecordType<Room> = {
  name: 'room',
  entity: Room,
  serialize: room => roomSchema.parse(room),
};

// The import identifies a site by its branch code and a room by its name, so both are unique.

async function checkBranchCode(
  manager: EntityManager,
  site: Omit<Site, 'id'> & { id?: string }
): Promise<void> {
  const sites = await manager.findBy(Site, { customerId: site.customerId });
  const other = sites.find(
    ({ id, branchCode }) => id !== site.id && isSameName(branchCode, site.branchCode)
  );
  if (other) rejectInput('branchCode', site.branchCode, `Site ${other.id} already has this code`);
}

async function checkRoomName(
  manager: EntityManager,
  room: Pick<Room, 'siteId' | 'name'> & { id?: string }
): Promise<void> {
  const rooms = await manager.findBy(Room, { siteId: room.siteId });
  const other = rooms.find(({ id, name }) => id !== room.id && isSameName(name, room.name));
  if (other) rejectInput('name', room.name, `Room ${other.id} of the site already has this name`);
}

export async function createSite(
  context: ChangeContext,
  values: z.output<typeof newSiteSchema>
): Promise<Site> {
  await getRecord(context.manager, CUSTOMER, 'customerId', values.customerId);
  await checkBranchCode(context.manager, values);
  return createRecord(context, SITE, values);
}

export async function updateSite(
  context: ChangeContext,
  site: Site,
  changes: Partial<Pick<Site, 'name' | 'branchCode'>>
): Promise<Site> {
  await checkBranchCode(context.manager, { ...site, ...changes });
  return updateRecord(context, SITE, site, changes);
}

export async function createRoom(
  context: ChangeContext,
  values: z.output<typeof newRoomSchema>
): Promise<Room> {
  const { customerId } = await getRecord(context.manager, SITE, 'siteId', values.siteId);
  await checkRoomName(context.manager, values);
  return createRecord(context, ROOM, { ...values, customerId });
}

export async function updateRoom(
  context: ChangeContext,
  room: Room,
  changes: Partial<Pick<Room, 'name' | 'type'>>
): Promise<Room> {
  await checkRoomName(context.manager, { ...room, ...changes });
  return updateRecord(context, ROOM, room, changes);
}
