import type { DoorType } from '@advent/domain/schemas/door';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';

export const DOOR_TYPE_DETAILS: Record<DoorType, { label: string; icon: LucideIcon }> = {
  photo: { label: 'Photo', icon: Image },
  handwriting: { label: 'Handwriting', icon: PenLine },
  voice: { label: 'Voice note', icon: Mic },
  scratch: { label: 'Scratch card', icon: Sparkles },
  coupon: { label: 'Coupon', icon: Ticket },
  invite: { label: 'Invite', icon: MapPin },
  clue: { label: 'Clue', icon: Compass },
  question: { label: 'Question', icon: MessageCircleHeart },
  song: { label: 'Song', icon: Music },
};

export const DOOR_TYPES = Object.keys(DOOR_TYPE_DETAILS) as DoorType[];
