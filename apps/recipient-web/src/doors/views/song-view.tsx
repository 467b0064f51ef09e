import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import { isHttpsUrl } from '@advent/domain/song-url';
import { Play } from 'lucide-preact';
import type { VNode } from 'preact';
import { LinkButton } from '../../components/button';
import { NoteCard } from '../objects/note';
import { RecordSleeve } from '../objects/record-sleeve';
import { useDoorColor } from '../use-door-color';

export function SongView({ door, song }: { door: OpenedDoor; song: DoorContentOf<'song'> }): VNode {
  const color = useDoorColor(door);
  return (
    <>
      <RecordSleeve song={song} color={color} />
      <NoteCard text={song.text} />
      {song.songUrl && isHttpsUrl(song.songUrl) && (
        <LinkButton href={song.songUrl} isExternal>
          <Play size={20} fill="currentColor" />
          Listen
        </LinkButton>
      )}
    </>
  );
}
