import { formatPlainDate } from '@advent/domain/plain-date';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import type { DoorSummary, SyncState } from '../../store/selectors';

const SYNC_LABELS: Record<SyncState['status'], string | null> = {
  synced: null,
  pending: 'waiting to sync',
  unfinished: 'unfinished edit',
  uploading: 'uploading',
  'needs-upload': 'needs upload',
  failed: 'not saved',
};

function describeContent({ status, type }: DoorSummary): string {
  if (!type || status === 'empty') return 'empty';
  const typeLabel = DOOR_TYPE_DETAILS[type].label.toLowerCase();
  if (status === 'prompt') return `empty, suggested: ${typeLabel}`;
  return status === 'incomplete' ? `unfinished ${typeLabel}` : typeLabel;
}

/** Returns the accessibility label, such as "Door 3, Thursday 3 December, coupon, opened". */
export function getDoorLabel(door: DoorSummary, date: string, syncStatus: SyncState['status']): string {
  const parts = [
    `Door ${door.index}`,
    formatPlainDate(date, 'dddd D MMMM'),
    describeContent(door),
    door.isOpened ? 'opened' : null,
    SYNC_LABELS[syncStatus],
  ];
  return parts.filter(Boolean).join(', ');
}
