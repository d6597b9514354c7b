import { createRecord, updateRecord } from '../../modules/admin/records.js';
import {
  newCustomerSchema,
  newRoomSchema,
  newSiteSchema,
} from '../../modules/organisation/organisationAdmin.schemas.js';
import {
  createRoom,
  createSite,
  CUSTOMER,
  ROOM,
  SITE,
  updateRoom,
  updateSite,
} from '../../modules/organisation/organisationAdmin.service.js';
import { defineCommand, type CommandGroup } from '../command.js';
import {
  createSubjectById,
  defineListCommand,
  defineRecordCommand,
  defineShowCommand,
} from '../recordCommands.js';

const customerSubject = createSubjectById(CUSTOMER);
const siteSubject = createSubjectById(SITE);
const roomSubject = createSubjectById(ROOM);

export const customerCommands: CommandGroup = {
  noun: 'customer',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a customer',
      example: '--name "Nile Pharmacies"',
      schema: newCustomerSchema,
      run: (context, values) => createRecord(context, CUSTOMER, values),
    }),
    defineListCommand(CUSTOMER, { filters: [], order: { name: 'ASC' } }),
    defineShowCommand(customerSubject),
    defineRecordCommand(customerSubject, {
      verb: 'update',
      summary: 'Rename a customer',
      example: '--name "Nile Pharmacy Group"',
      schema: newCustomerSchema,
      run: (context, customer, changes) => updateRecord(context, CUSTOMER, customer, changes),
    }),
  ],
};

export const siteCommands: CommandGroup = {
  noun: 'site',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a site of a customer',
      example: '--customer-id $CUSTOMER_ID --name "Central Warehouse" --branch-code WH-01',
      schema: newSiteSchema,
      run: createSite,
    }),
    defineListCommand(SITE, { filters: [CUSTOMER], order: { name: 'ASC' } }),
    defineShowCommand(siteSubject),
    defineRecordCommand(siteSubject, {
      verb: 'update',
      summary: "Change a site's name or branch code",
      example: '--name "Main Warehouse"',
      schema: newSiteSchema.omit({ customerId: true }).partial(),
      run: updateSite,
    }),
  ],
};

export const roomCommands: CommandGroup = {
  noun: 'room',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a room of a site',
      example: '--site-id $SITE_ID --name "Vaccine cold room" --type cold_room',
      schema: newRoomSchema,
      run: async (context, values) => ROOM.serialize(await createRoom(context, values)),
    }),
    defineListCommand(ROOM, { filters: [CUSTOMER, SITE], order: { siteId: 'ASC', name: 'ASC' } }),
    defineShowCommand(roomSubject),
    defineRecordCommand(roomSubject, {
      verb: 'update',
      summary: "Change a room's name or type",
      example: '--type freezer',
      schema: newRoomSchema.omit({ siteId: true }).partial(),
      run: async (context, room, changes) =>
        ROOM.serialize(await updateRoom(context, room, changes)),
    }),
  ],
};
