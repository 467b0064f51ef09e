// An independent statement of the retention rules, in whole days, for the model-based test.

const RETENTION_DAY_COUNT = 30;
const IDLE_DRAFT_DAY_COUNT = 180;

/** Day 0 is 20 November 2026; the default schedule's last door is on 24 December. */
const LAST_DOOR_DAY = 34;

/** Each action returns whether the server must accept it. */
export class RetentionModel {
  currentDay = 0;
  isSent = false;
  isKeptByCreator = false;
  isRecipientKeepAllowed = false;
  isKeptByRecipient = false;
  isPurged = false;
  private hasCreatorDeleted = false;
  private lastEditDay = 0;
  private deletionDay: number | null = null;

  get hasEnded() {
    return this.isPurged || (this.deletionDay !== null && this.currentDay >= this.deletionDay);
  }

  get canCreatorRead() {
    return !this.hasEnded && !this.hasCreatorDeleted;
  }

  get canRecipientRead() {
    return !this.hasEnded && this.isSent;
  }

  sendCalendar() {
    if (!this.canCreatorRead) return false;
    if (!this.isSent) this.scheduleDeletion();
    this.isSent = true;
    return true;
  }

  keepCalendar() {
    if (!this.canCreatorRead || !this.isSent) return false;
    this.isKeptByCreator = true;
    this.deletionDay = null;
    return true;
  }

  setRecipientKeepAllowed(allowed: boolean) {
    if (!this.canCreatorRead) return false;
    if (allowed ? !this.isKeptByCreator : this.isKeptByRecipient) return false;
    this.isRecipientKeepAllowed = allowed;
    this.lastEditDay = this.currentDay;
    return true;
  }

  keepRecipientCopy() {
    if (!this.canRecipientRead || !this.isRecipientKeepAllowed) return false;
    this.isKeptByRecipient = true;
    this.deletionDay = null;
    return true;
  }

  deleteCreatorCopy(leaveRecipientTime: boolean) {
    if (!this.canCreatorRead) return;
    this.hasCreatorDeleted = true;
    if (this.isKeptByRecipient) return;
    if (leaveRecipientTime && this.isRecipientKeepAllowed) this.scheduleDeletion();
    else this.isPurged = true;
  }

  deleteRecipientCopy() {
    if (!this.canRecipientRead || !this.isKeptByRecipient) return false;
    this.isKeptByRecipient = false;
    this.isRecipientKeepAllowed = false;
    this.isPurged = this.hasCreatorDeleted;
    return true;
  }

  runPurgeJob() {
    const isIdleDraft = !this.isSent && this.currentDay - this.lastEditDay >= IDLE_DRAFT_DAY_COUNT;
    this.isPurged = this.hasEnded || isIdleDraft;
  }

  private scheduleDeletion() {
    this.deletionDay = Math.max(LAST_DOOR_DAY, this.currentDay) + RETENTION_DAY_COUNT;
  }
}
