import { randomUUID } from 'node:crypto';
import { groupBy } from '../../groupBy.js';
import { isSameName } from '../admin/field.schemas.js';
import { rejectInput } from '../admin/inputError.js';
import type { Room } from '../organisation/room.entity.js';
import type { Site } from '../organisation/site.entity.js';
import { checkLimits } from '../sensor/checkLimits.js';
import type { NewSensor } from '../sensor/insertSensor.js';
import type { Sensor } from '../sensor/sensor.entity.js';
import type { Subscription } from '../subscription/subscription.entity.js';
import type { ImportRow } from './importRow.schemas.js';

export interface StoredRecords {
  /** Of the subscription's customer. */
  sites: Site[];
  rooms: Room[];
  /** Of any customer, in service or retired, with an IMEI of the file. */
  sensors: Sensor[];
}

type SensorFields = Omit<NewSensor, 'customerId' | 'roomId' | 'subscriptionId'>;

function createRoomKey(siteId: string, name: string): string {
  return `${siteId} ${name.toLowerCase()}`;
}

/** Collects the records that the rows of a file add to the stored ones. It changes none of those. */
export class ImportPlan {
  readonly newSites: Site[] = [];
  readonly newRooms: Room[] = [];
  readonly newSensors: NewSensor[] = [];
  private readonly sitesByBranchCode: Map<string, Site>;
  private readonly roomsByKey: Map<string, Room>;
  private readonly sensorsByImei: Map<string, Sensor[]>;
  private readonly rowNumbersByImei = new Map<string, number>();

  constructor(
    private readonly subscription: Subscription,
    { sites, rooms, sensors }: StoredRecords
  ) {
    this.sitesByBranchCode = new Map(sites.map(site => [site.branchCode.toLowerCase(), site]));
    this.roomsByKey = new Map(rooms.map(room => [createRoomKey(room.siteId, room.name), room]));
    this.sensorsByImei = groupBy(sensors, sensor => sensor.imei);
  }

  /** Throws an InputError when the row contradicts an earlier row or a stored record. */
  addRow(row: ImportRow, rowNumber: number): void {
    const { site, branchCode, room, roomType, ...fields } = row;
    const earlierRowNumber = this.rowNumbersByImei.get(row.imei);
    if (earlierRowNumber)
      rejectInput('imei', row.imei, `Row ${earlierRowNumber} has the same IMEI`);
    this.rowNumbersByImei.set(row.imei, rowNumber);
    checkLimits(row);

    const { id: siteId } = this.findOrAddSite(branchCode, site);
    const targetRoom = this.findOrAddRoom(siteId, room, roomType);
    if (this.isAlreadyImported(fields, targetRoom)) return;
    const { id: subscriptionId, customerId } = this.subscription;
    this.newSensors.push({ customerId, roomId: targetRoom.id, subscriptionId, ...fields });
  }

  private findOrAddSite(branchCode: string, name: string): Site {
    const site = this.sitesByBranchCode.get(branchCode.toLowerCase());
    if (site && !isSameName(site.name, name)) {
      rejectInput('site', name, `The site with branch code ${branchCode} is named "${site.name}"`);
    }
    if (site) return site;
    const newSite = {
      id: randomUUID(),
      customerId: this.subscription.customerId,
      name,
      branchCode,
    };
    this.sitesByBranchCode.set(branchCode.toLowerCase(), newSite);
    this.newSites.push(newSite);
    return newSite;
  }

  private findOrAddRoom(siteId: string, name: string, type: Room['type']): Room {
    const room = this.roomsByKey.get(createRoomKey(siteId, name));
    if (room && room.type !== type) {
      rejectInput('roomType', type, `The room "${room.name}" has the type ${room.type}`);
    }
    if (room) return room;
    const newRoom = {
      id: randomUUID(),
      customerId: this.subscription.customerId,
      siteId,
      name,
      type,
    };
    this.roomsByKey.set(createRoomKey(siteId, name), newRoom);
    this.newRooms.push(newRoom);
    return newRoom;
  }

  private isAlreadyImported(fields: SensorFields, room: Room): boolean {
    const sensors = this.sensorsByImei.get(fields.imei) ?? [];
    const sensor = sensors.find(({ retiredAt }) => retiredAt === null);
    // Running an old file again does not bring a retired sensor back.
    if (!sensor) return sensors.some(({ roomId }) => roomId === room.id);

    if (sensor.customerId !== room.customerId) {
      rejectInput('imei', fields.imei, `In service for another customer, as sensor ${sensor.id}`);
    }
    const rejectDifference = (field: string, value: unknown, storedValue: unknown): never =>
      rejectInput(
        field,
        value ?? '',
        `The sensor with IMEI ${sensor.imei} is in service with ${storedValue ?? 'none'}. An import changes no sensor: correct the row or the sensor`
      );
    if (sensor.roomId !== room.id) rejectDifference('room', room.name, `room ${sensor.roomId}`);
    for (const field of Object.keys(fields) as (keyof SensorFields)[]) {
      if (sensor[field] !== fields[field]) rejectDifference(field, fields[field], sensor[field]);
    }
    return true;
  }
}
