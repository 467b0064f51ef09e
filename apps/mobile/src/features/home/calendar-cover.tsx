import { drawDoorShapeParts } from '@advent/design/artwork/door-shapes';
import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { getDoorColor } from '@advent/design/door-appearance';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../components/artwork';
import type { CalendarProps } from '../../components/calendar-route';
import { MediaImage } from '../../components/media-image';
import { NightSky } from '../../components/night-sky';
import { SceneArtwork } from '../../components/scene-artwork';
import { useTheme } from '../../theme/use-theme';

const GARLAND_DOOR_INDEXES = [7, 2, 5, 4, 14];

function drawOrnamentGarland(cardColor: CalendarSettings['cardColor']): string {
  const ornaments = repeatMarkup(GARLAND_DOOR_INDEXES.length, (index) => {
    const palette = CARD_PALETTES[getDoorColor(cardColor, GARLAND_DOOR_INDEXES[index] ?? index)];
    const { body, top } = drawDoorShapeParts(index % 2 === 0 ? 'bauble' : 'pouch', palette);
    const y = 76 + Math.sin(((index + 0.5) / GARLAND_DOOR_INDEXES.length) * Math.PI) * 17;
    return `<g transform="translate(${45 + index * 65} ${y})">${body}${top}</g>`;
  });
  const branch = '<path d="M-5 29Q175 85 355 29" stroke="#1F6854" stroke-width="9" fill="none"/>';
  return wrapSvg('0 0 350 132', branch + ornaments);
}

export function CalendarCover({ calendar }: CalendarProps): ReactElement {
  const { colors } = useTheme();
  const { scene, style, cardColor } = calendar.settings;

  if (calendar.coverMediaId) {
    return (
      <MediaImage
        calendarId={calendar.id}
        mediaId={calendar.coverMediaId}
        size="medium"
        style={styles.cover}
      />
    );
  }
  return (
    <NightSky scene={scene} style={styles.cover}>
      {style === 'tree' ? (
        <Artwork
          markup={drawOrnamentGarland(cardColor)}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SceneArtwork scene={scene} groundColor={colors.surface} />
      )}
    </NightSky>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 2.5, justifyContent: 'flex-end' } });
