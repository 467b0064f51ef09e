import type { MediaKind, Product } from '@advent/domain/options';
import type { ActivityEntry } from '@advent/domain/schemas/activity';
import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { StoreTransaction } from '@advent/domain/schemas/purchase';
import type { Generated, Kysely, Selectable } from 'kysely';

// Instants are epoch milliseconds and booleans are 0 or 1, so both dialects store them alike.
type Flag = 0 | 1;

interface OwnerTable {
  /** SHA-256 of the owner key. */
  id: string;
  lastEventCursor: Generated<number>;
  createdAt: number;
}

interface CalendarTable extends CalendarSettings {
  id: string;
  ownerId: string;
  layoutSeed: number;
  coverMediaId: string | null;
  secretQuestion: string | null;
  secretAnswerHash: string | null;
  gateAttemptCount: Generated<number>;
  gatePausedUntil: number | null;
  shareToken: string | null;
  /** JSON array of each door's `unlockAt` in ISO 8601, so that the recipient read skips closed doors' rows. */
  unlockInstants: string;
  firstDoorAt: number;
  lastDoorAt: number;
  sentAt: number | null;
  /** Null for a draft and for a kept calendar. */
  purgeAt: number | null;
  keptByCreator: Generated<Flag>;
  recipientKeepAllowed: Generated<Flag>;
  /** Set while the recipient keeps a copy. */
  keepCodeHash: string | null;
  /** Set when the creator has deleted a calendar that the recipient can still open. */
  creatorDeletedAt: number | null;
  createdAt: number;
  /** Time of the creator's last write. */
  updatedAt: number;
}

/** One row for each index from 1 to the calendar's length. */
interface DoorTable {
  calendarId: string;
  doorIndex: number;
  unlockAt: number;
  /** JSON of `DoorContent`; null for an empty door. */
  content: string | null;
  // doorStyle (JSON), mediaId and eventAt are derived from content on write, to keep reads cheap.
  doorStyle: string | null;
  mediaId: string | null;
  eventAt: number | null;
  /** JSON copy of the row of `mediaId`, which is immutable, so that the recipient read needs no join. */
  media: string | null;
  openedAt: number | null;
  reaction: string | null;
  reactedAt: number | null;
  reply: string | null;
  repliedAt: number | null;
  revealedAt: number | null;
  redeemedAt: number | null;
  redemptionRequestId: string | null;
}

interface MediaTable {
  calendarId: string;
  id: string;
  kind: MediaKind;
  width: number | null;
  height: number | null;
  bytes: number;
  durationSec: number | null;
  placeholderColor: string | null;
  /** Null while a door or the cover uses the media. */
  unreferencedSince: number | null;
}

interface EventTable {
  ownerId: string;
  cursor: number;
  calendarId: string;
  kind: ActivityEntry['kind'];
  doorIndex: number;
  detail: string | null;
  createdAt: number;
}

/** Makes the retry of a write that is not idempotent by itself a no-op. */
interface AppliedRequestTable {
  calendarId: string;
  requestId: string;
}

interface TombstoneTable {
  calendarId: string | null;
  shareTokenHash: string | null;
}

interface SecretTable {
  name: string;
  value: string;
}

/** The ledger: one row for each verified store transaction. It outlives calendars and owners. */
interface PurchaseTable extends StoreTransaction {
  product: Product;
  ownerId: string;
  /** The account token that the store holds for the transaction. */
  intendedCalendarId: string;
  /** The calendar that received the product; null for a credit. */
  calendarId: string | null;
  purchasedAt: number;
  acknowledgedAt: number | null;
  refundedAt: number | null;
}

interface ReportTable {
  calendarId: string;
  reason: string;
  createdAt: number;
}

/** A calendar whose directory may hold files of deleted rows. */
interface FileCleanupTable {
  calendarId: string;
}

export interface Tables {
  owners: OwnerTable;
  calendars: CalendarTable;
  doors: DoorTable;
  media: MediaTable;
  events: EventTable;
  appliedRequests: AppliedRequestTable;
  tombstones: TombstoneTable;
  secrets: SecretTable;
  purchases: PurchaseTable;
  reports: ReportTable;
  fileCleanups: FileCleanupTable;
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type CalendarRow = Selectable<CalendarTable>;
export type DoorRow = Selectable<DoorTable>;
export type MediaRow = Selectable<MediaTable>;
export type PurchaseRow = Selectable<PurchaseTable>;
export type ReportRow = Selectable<ReportTable>;
