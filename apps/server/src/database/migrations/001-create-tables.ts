import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

type Schema = Kysely<unknown>['schema'];

function requireValue(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

function defaultToZero(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().defaultTo(0);
}

function referenceCalendar(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().references('calendars.id').onDelete('cascade');
}

async function createOwnerTable(schema: Schema): Promise<void> {
  await schema
    .createTable('owners')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('lastEventCursor', 'integer', defaultToZero)
    .addColumn('createdAt', 'bigint', requireValue)
    .execute();
}

async function createCalendarTable(schema: Schema): Promise<void> {
  await schema
    .createTable('calendars')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('ownerId', 'text', requireValue)
    .addColumn('title', 'text', requireValue)
    .addColumn('recipientName', 'text', requireValue)
    .addColumn('length', 'integer', requireValue)
    .addColumn('template', 'text', requireValue)
    .addColumn('style', 'text', requireValue)
    .addColumn('cardColor', 'text', requireValue)
    .addColumn('scene', 'text', requireValue)
    .addColumn('mode', 'text', requireValue)
    .addColumn('anchorDate', 'text', requireValue)
    .addColumn('unlockTime', 'text', requireValue)
    .addColumn('timeZone', 'text', requireValue)
    .addColumn('lateStartDate', 'text')
    .addColumn('layoutSeed', 'integer', requireValue)
    .addColumn('coverMediaId', 'text')
    .addColumn('secretQuestion', 'text')
    .addColumn('secretAnswerHash', 'text')
    .addColumn('gateAttemptCount', 'integer', defaultToZero)
    .addColumn('gatePausedUntil', 'bigint')
    .addColumn('shareToken', 'text', (column) => column.unique())
    .addColumn('unlockInstants', 'text', requireValue)
    .addColumn('firstDoorAt', 'bigint', requireValue)
    .addColumn('lastDoorAt', 'bigint', requireValue)
    .addColumn('sentAt', 'bigint')
    .addColumn('purgeAt', 'bigint')
    .addColumn('keptByCreator', 'integer', defaultToZero)
    .addColumn('recipientKeepAllowed', 'integer', defaultToZero)
    .addColumn('keepCodeHash', 'text', (column) => column.unique())
    .addColumn('creatorDeletedAt', 'bigint')
    .addColumn('createdAt', 'bigint', requireValue)
    .addColumn('updatedAt', 'bigint', requireValue)
    .execute();
  await schema.createIndex('calendarsByOwner').on('calendars').column('ownerId').execute();
  await schema.createIndex('calendarsByPurgeTime').on('calendars').column('purgeAt').execute();
}

async function createDoorTable(schema: Schema): Promise<void> {
  await schema
    .createTable('doors')
    .addColumn('calendarId', 'text', referenceCalendar)
    .addColumn('doorIndex', 'integer', requireValue)
    .addColumn('unlockAt', 'bigint', requireValue)
    .addColumn('content', 'text')
    .addColumn('doorStyle', 'text')
    .addColumn('mediaId', 'text')
    .addColumn('eventAt', 'bigint')
    .addColumn('media', 'text')
    .addColumn('openedAt', 'bigint')
    .addColumn('reaction', 'text')
    .addColumn('reactedAt', 'bigint')
    .addColumn('reply', 'text')
    .addColumn('repliedAt', 'bigint')
    .addColumn('revealedAt', 'bigint')
    .addColumn('redeemedAt', 'bigint')
    .addColumn('redemptionRequestId', 'text')
    .addPrimaryKeyConstraint('doorsPrimaryKey', ['calendarId', 'doorIndex'])
    .execute();
  await schema
    .createIndex('doorsOpenedOrStyled')
    .on('doors')
    .column('calendarId')
    .where(sql<boolean>`"openedAt" is not null or "doorStyle" is not null`)
    .execute();
}

async function createMediaTable(schema: Schema): Promise<void> {
  await schema
    .createTable('media')
    .addColumn('calendarId', 'text', referenceCalendar)
    .addColumn('id', 'text', requireValue)
    .addColumn('kind', 'text', requireValue)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('bytes', 'integer', requireValue)
    .addColumn('durationSec', 'integer')
    .addColumn('placeholderColor', 'text')
    .addColumn('unreferencedSince', 'bigint')
    .addPrimaryKeyConstraint('mediaPrimaryKey', ['calendarId', 'id'])
    .execute();
  await schema.createIndex('mediaByUnreferencedTime').on('media').column('unreferencedSince').execute();
}

async function createEventTable(schema: Schema): Promise<void> {
  await schema
    .createTable('events')
    .addColumn('ownerId', 'text', requireValue)
    .addColumn('cursor', 'integer', requireValue)
    .addColumn('calendarId', 'text', referenceCalendar)
    .addColumn('kind', 'text', requireValue)
    .addColumn('doorIndex', 'integer', requireValue)
    .addColumn('detail', 'text')
    .addColumn('createdAt', 'bigint', requireValue)
    .addPrimaryKeyConstraint('eventsPrimaryKey', ['ownerId', 'cursor'])
    .execute();
  await schema.createIndex('eventsByCalendar').on('events').column('calendarId').execute();
}

async function createPurchaseTable(schema: Schema): Promise<void> {
  await schema
    .createTable('purchases')
    .addColumn('platform', 'text', requireValue)
    .addColumn('transactionId', 'text', requireValue)
    .addColumn('product', 'text', requireValue)
    .addColumn('ownerId', 'text', requireValue)
    .addColumn('intendedCalendarId', 'text', requireValue)
    .addColumn('calendarId', 'text')
    .addColumn('purchasedAt', 'bigint', requireValue)
    .addColumn('acknowledgedAt', 'bigint')
    .addColumn('refundedAt', 'bigint')
    .addPrimaryKeyConstraint('purchasesPrimaryKey', ['platform', 'transactionId'])
    .execute();
  await schema.createIndex('purchasesByOwner').on('purchases').column('ownerId').execute();
  await schema
    .createIndex('purchasesByAcknowledgementTime')
    .on('purchases')
    .column('acknowledgedAt')
    .execute();
}

async function createReportTable(schema: Schema): Promise<void> {
  await schema
    .createTable('reports')
    .addColumn('calendarId', 'text', referenceCalendar)
    .addColumn('reason', 'text', requireValue)
    .addColumn('createdAt', 'bigint', requireValue)
    .execute();
  await schema.createIndex('reportsByCalendar').on('reports').column('calendarId').execute();
}

async function createBookkeepingTables(schema: Schema): Promise<void> {
  await schema
    .createTable('fileCleanups')
    .addColumn('calendarId', 'text', (column) => column.primaryKey())
    .execute();
  await schema
    .createTable('appliedRequests')
    .addColumn('calendarId', 'text', referenceCalendar)
    .addColumn('requestId', 'text', requireValue)
    .addPrimaryKeyConstraint('appliedRequestsPrimaryKey', ['calendarId', 'requestId'])
    .execute();
  await schema
    .createTable('tombstones')
    .addColumn('calendarId', 'text', (column) => column.unique())
    .addColumn('shareTokenHash', 'text', (column) => column.unique())
    .execute();
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', requireValue)
    .execute();
}

export const createTablesMigration: Migration = {
  async up({ schema }: Kysely<unknown>) {
    await createOwnerTable(schema);
    await createCalendarTable(schema);
    await createDoorTable(schema);
    await createMediaTable(schema);
    await createEventTable(schema);
    await createPurchaseTable(schema);
    await createReportTable(schema);
    await createBookkeepingTables(schema);
  },
};
