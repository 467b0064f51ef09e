import type { SyncState } from '../../store/selectors';

/** Returns why payment must wait, or null once the server has confirmed every door. */
export function getSyncReason(syncState: SyncState): string | null {
  switch (syncState.status) {
    case 'synced':
      return null;
    case 'pending':
      return 'Saving your doors…';
    case 'uploading':
      return `Uploading photos and recordings… ${Math.floor(syncState.progress * 100)}%`;
    case 'unfinished':
    case 'needs-upload':
    case 'failed':
      return 'You can pay once every door is saved.';
  }
}
