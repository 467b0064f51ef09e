import type { DoorContentOf } from '@advent/domain/schemas/door';
import { isHttpsUrl } from '@advent/domain/song-url';
import { Play } from 'lucide-preact';
import type { VNode } from 'preact';
import { LinkButton } from '../../components/button';
import { NoteCard } from '../objects/note';
import { RecordSleeve } from '../objects/record-sleeve';

export function SongView({ song }: { song: DoorContentOf<'song'> }): VNode {
  return (
    <>
      <RecordSleeve song={song} />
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
