import { REACTION_EMOJIS, type ReactionEmoji } from '@advent/domain/options';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { setReaction } from '../api/calendar-api';
import { RequestStatus } from '../components/request-status';
import { useCalendar } from '../state/page-context';
import { useDoorAction } from '../state/use-door-action';
import styles from './reaction-bar.module.css';

const EMOJI_LABELS: Record<ReactionEmoji, string> = {
  '❤️': 'Love it',
  '🥹': 'So moved',
  '😂': 'Made me laugh',
  '😍': 'Adore it',
  '🎄': 'Festive',
  '🎉': 'Hooray',
  '🤗': 'Sending a hug',
};

export function ReactionBar({ door }: { door: OpenedDoor }): VNode {
  const { scene } = useCalendar();
  const { request, submit } = useDoorAction();
  const [tappedEmoji, setTappedEmoji] = useState<ReactionEmoji | null>(null);
  const selectedEmoji = request.isPending ? tappedEmoji : door.reaction;
  const outOfSeasonEmoji = scene === 'winter' ? '🎉' : '🎄';

  function selectEmoji(emoji: ReactionEmoji): void {
    setTappedEmoji(emoji);
    if (emoji !== selectedEmoji) submit(() => setReaction(door.index, emoji), { ...door, reaction: emoji });
  }

  return (
    <>
      <RequestStatus request={request} />
      <div class={styles.bar} role="group" aria-label="Send a reaction">
        {REACTION_EMOJIS.filter((emoji) => emoji !== outOfSeasonEmoji).map((emoji) => (
          <button
            key={emoji}
            class={styles.reaction}
            aria-label={EMOJI_LABELS[emoji]}
            aria-pressed={emoji === selectedEmoji}
            onClick={() => selectEmoji(emoji)}
          >
            {emoji}
            {emoji === tappedEmoji && <span class={styles.floating}>{emoji}</span>}
          </button>
        ))}
      </div>
    </>
  );
}
