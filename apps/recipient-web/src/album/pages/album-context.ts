import type { Album, AlbumPage } from '@advent/domain/album';
import type { DoorContentOf, DoorType } from '@advent/domain/schemas/door';
import { createContext } from 'preact';

/** Both the book and the print document render a provider, so the default value is never read. */
export const AlbumContext = createContext({} as { album: Album; isPrint: boolean });

export interface LayoutProps<T extends DoorType> {
  page: AlbumPage;
  content: DoorContentOf<T>;
}
