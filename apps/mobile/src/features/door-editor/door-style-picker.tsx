import { drawDoorShape } from '@advent/design/artwork/door-shapes';
import { getDoorColor } from '@advent/design/door-appearance';
import { CARD_PALETTES } from '@advent/design/tokens';
import { DOOR_SHAPES, type DoorShape } from '@advent/domain/options';
import type { DoorType } from '@advent/domain/schemas/door';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork';
import { DoorFace } from '../../components/door-face';
import { FieldGroup } from '../../components/field-group';
import { NightSky } from '../../components/night-sky';
import { Swatch } from '../../components/swatch';
import { useAppState } from '../../store/hooks';
import { ColorSwatches } from './color-swatches';
import type { DoorContext } from './door-props';
import { selectDraft, useDraftUpdate } from './use-door-draft';

const SHAPE_LABELS: Record<DoorShape, string> = { bauble: 'Bauble', pouch: 'Pouch', gift: 'Gift' };
const DOOR_ASPECT_RATIO = 6 / 7;

export function DoorStylePicker({ door, type }: { door: DoorContext; type: DoorType }): ReactElement {
  const { doorIndex, settings } = door;
  const doorStyle = useAppState((state) => selectDraft(state, door)?.doorStyle);
  const updateDraft = useDraftUpdate(door, type);
  const selectedColor = getDoorColor(settings.cardColor, doorIndex, doorStyle);

  return (
    <FieldGroup label="Door style">
      <ColorSwatches
        noun="door"
        selectedColor={selectedColor}
        borderRadius={12}
        onSelect={(color) => updateDraft({ doorStyle: { ...doorStyle, color } })}
        renderSwatch={(color, width) => (
          <DoorFace
            doorIndex={doorIndex}
            color={color}
            scene={settings.scene}
            width={width}
            height={width / DOOR_ASPECT_RATIO}
          />
        )}
      />
      {settings.style === 'tree' && (
        <View role="radiogroup" style={styles.shapes}>
          {DOOR_SHAPES.map((shape) => (
            <Swatch
              key={shape}
              accessibilityLabel={SHAPE_LABELS[shape]}
              caption={SHAPE_LABELS[shape]}
              isSelected={shape === doorStyle?.shape}
              borderRadius={14}
              onPress={() => updateDraft({ doorStyle: { ...doorStyle, shape } })}
              style={styles.shape}
            >
              <NightSky scene={settings.scene} hasStars={false} style={styles.shapeSky}>
                <Artwork markup={drawDoorShape(shape, CARD_PALETTES[selectedColor])} width={56} height={64} />
              </NightSky>
            </Swatch>
          ))}
        </View>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  shapes: { flexDirection: 'row', gap: 2, marginHorizontal: -4 },
  shape: { flex: 1 },
  shapeSky: { alignItems: 'center', paddingBottom: 10 },
});
