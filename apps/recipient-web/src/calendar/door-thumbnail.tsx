import type { DoorType } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import {
  Compass,
  Image,
  MapPin,
  MessageCircleHeart,
  Mic,
  Moon,
  Music,
  PenLine,
  Sparkles,
  Ticket,
  type LucideIcon,
} from 'lucide-preact';
import type { VNode } from 'preact';
import { getImageUrl } from '../api/media-url';
import { isOpened } from './door-status';
import styles from './door-thumbnail.module.css';
import type { DoorTile } from './door-tiles';

const TYPE_ICONS: Record<DoorType, LucideIcon> = {
  photo: Image,
  handwriting: PenLine,
  voice: Mic,
  scratch: Sparkles,
  coupon: Ticket,
  invite: MapPin,
  clue: Compass,
  question: MessageCircleHeart,
  song: Music,
};

function isPhotoVisible({ content, revealedAt }: OpenedDoor): boolean {
  return content?.type === 'photo' || (content?.type === 'scratch' && revealedAt !== null);
}

function ContentPreview({ door }: { door: OpenedDoor }): VNode {
  const [photo] = isPhotoVisible(door) ? door.media : [];
  if (photo) {
    const background = `url("${getImageUrl(photo, 'thumbnail')}") 50% 30% / cover ${photo.placeholderColor ?? ''}`;
    return <span class={styles.photo} style={{ background }} />;
  }
  const Icon = door.content ? TYPE_ICONS[door.content.type] : Moon;
  return <Icon class={styles.icon} strokeWidth={1.8} />;
}

/** Fills its parent with an opened door's photo, or shows the icon of its type. */
export function DoorThumbnail({ tile: { door, dateText } }: { tile: DoorTile }): VNode | null {
  if (!isOpened(door)) return null;
  return (
    <>
      <ContentPreview door={door} />
      {!dateText && <span class={styles.index}>{door.index}</span>}
    </>
  );
}
