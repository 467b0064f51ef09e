export const IDLE_DRAFT_DAYS = 180;
export const UNREFERENCED_MEDIA_DAYS = 7;
export const BACKUP_RETENTION_DAYS = 30;
