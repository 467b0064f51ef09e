import { TEXT_LIMITS } from '@advent/domain/limits';
import { isHttpsUrl, normalizeSongUrl } from '@advent/domain/song-url';
import Link from 'lucide-react-native/icons/link';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/text-field';
import type { FormProps } from '../door-props';
import { SongPreview } from '../previews/song-preview';
import { NoteField } from './note-field';
import { TitleField } from './title-field';

export function SongForm({ door, draft, onChange }: FormProps<'song'>): ReactElement {
  const artistInput = useRef<TextInput>(null);
  const [isEditingUrl, setIsEditingUrl] = useState(false);
  const normalizedUrl = normalizeSongUrl(draft.songUrl);
  const isUrlValid = isHttpsUrl(normalizedUrl);
  const isErrorVisible = !isEditingUrl && !isUrlValid && draft.songUrl.trim() !== '';

  function finishUrlEdit(): void {
    setIsEditingUrl(false);
    if (isUrlValid && normalizedUrl !== draft.songUrl) onChange({ songUrl: normalizedUrl });
  }

  return (
    <>
      <SongPreview door={door} draft={draft} />
      <TitleField
        label="Song title"
        placeholder="What’s it called?"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => artistInput.current?.focus()}
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TitleField
        ref={artistInput}
        label="Artist"
        placeholder="Who plays it?"
        autoCapitalize="words"
        value={draft.artist}
        onChangeText={(artist) => onChange({ artist })}
      />
      <TextField
        label="Link (optional)"
        placeholder="Paste it from your music app"
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxCodePoints={TEXT_LIMITS.songUrl}
        error={
          isErrorVisible
            ? 'That doesn’t look like a web link. Try Share, then Copy link, in your music app.'
            : null
        }
        value={draft.songUrl}
        onChangeText={(songUrl) => onChange({ songUrl })}
        onFocus={() => setIsEditingUrl(true)}
        onBlur={finishUrlEdit}
      />
      <NoteField
        label="The story behind it"
        placeholder="Where were you when you first heard it?"
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}
