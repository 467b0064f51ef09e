import type { DoorContent } from './schemas/door';
import type { Media } from './schemas/media';
import type { OpenedDoor, RecipientCalendar } from './schemas/recipient';

export interface AlbumPage extends Pick<
  OpenedDoor,
  'unlockAt' | 'eventAt' | 'reaction' | 'reply' | 'redeemedAt'
> {
  doorIndex: number;
  content: DoorContent;
  media: Media | undefined;
  /** True for an unscratched card, whose text and media are removed. */
  isCovered: boolean;
}

/** Everything that the pages show, on screen and in the PDF. */
export interface Album extends Pick<RecipientCalendar, 'title' | 'length' | 'scene' | 'timeZone'> {
  pages: AlbumPage[];
}

/** The JSON that the server inlines in the page that it prints. */
export interface PrintState {
  access: 'print';
  album: Album;
}

function isFinished({ doors, serverNow }: RecipientCalendar): boolean {
  return doors.every((door) => Date.parse(door.unlockAt) <= Date.parse(serverNow));
}

function createPage(door: OpenedDoor, content: DoorContent, revealsAllCards: boolean): AlbumPage {
  const { index: doorIndex, unlockAt, eventAt, reaction, reply, redeemedAt } = door;
  const page = { doorIndex, unlockAt, eventAt, reaction, reply, redeemedAt };
  if (content.type === 'scratch' && door.revealedAt === null && !revealsAllCards) {
    return { ...page, content: { ...content, text: '', mediaIds: [] }, media: undefined, isCovered: true };
  }
  return { ...page, content, media: door.media[0], isCovered: false };
}

/** Returns one page for each filled door that `calendar.viewer` may see. */
export function createAlbum(calendar: RecipientCalendar): Album {
  const { title, length, scene, timeZone } = calendar;
  const revealsAllCards = calendar.viewer === 'preview' || isFinished(calendar);
  const pages = calendar.doors.flatMap((door) =>
    'content' in door && door.content ? [createPage(door, door.content, revealsAllCards)] : [],
  );
  return { title, length, scene, timeZone, pages };
}
