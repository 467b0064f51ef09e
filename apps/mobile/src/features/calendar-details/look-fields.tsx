import { SCENE_THEMES } from '@advent/design/scenes';
import { CARD_PALETTES } from '@advent/design/tokens';
import { CARD_COLORS, SCENES, type CalendarStyle } from '@advent/domain/options';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_COLOR_LABELS } from '../../components/card-color-labels';
import { FieldGroup } from '../../components/field-group';
import { NightSky } from '../../components/night-sky';
import { SceneArtwork } from '../../components/scene-artwork';
import { Swatch } from '../../components/swatch';
import { StylePreview, type CalendarLook } from './style-preview';

const COLOR_SWATCH_RADIUS = 24;
const STYLE_OPTIONS: { style: CalendarStyle; label: string }[] = [
  { style: 'grid', label: 'Cards' },
  { style: 'tree', label: 'Tree' },
  { style: 'film', label: 'Film' },
];
const COLOR_OPTIONS = [
  { cardColor: 'mixed' as const, label: 'Mixed colours', stripeColors: CARD_COLORS.slice(0, 4) },
  ...CARD_COLORS.map((cardColor) => ({
    cardColor,
    label: CARD_COLOR_LABELS[cardColor],
    stripeColors: [cardColor],
  })),
];

interface LookFieldsProps extends CalendarLook {
  onChange: (change: Partial<CalendarLook>) => void;
}

/** Memoized, so that a keystroke in a sibling field does not redraw the illustrations. */
export const LookFields = memo(function LookFields({ onChange, ...look }: LookFieldsProps): ReactElement {
  return (
    <>
      <FieldGroup label="Look">
        <View role="radiogroup" aria-label="Look" style={styles.row}>
          {STYLE_OPTIONS.map(({ style, label }) => (
            <Swatch
              key={style}
              accessibilityLabel={label}
              caption={label}
              isSelected={look.style === style}
              borderRadius={14}
              style={styles.picture}
              onPress={() => {
                onChange({ style });
              }}
            >
              <StylePreview {...look} style={style} />
            </Swatch>
          ))}
        </View>
      </FieldGroup>
      {look.style !== 'film' && (
        <FieldGroup label="Door colour">
          <View role="radiogroup" aria-label="Door colour" style={[styles.row, styles.colorRow]}>
            {COLOR_OPTIONS.map(({ cardColor, label, stripeColors }) => (
              <Swatch
                key={cardColor}
                accessibilityLabel={label}
                isSelected={look.cardColor === cardColor}
                borderRadius={COLOR_SWATCH_RADIUS}
                style={styles.colorSwatch}
                onPress={() => {
                  onChange({ cardColor });
                }}
              >
                <View style={styles.color}>
                  {stripeColors.map((color) => (
                    <View
                      key={color}
                      style={[styles.picture, { backgroundColor: CARD_PALETTES[color].base }]}
                    />
                  ))}
                  <View style={styles.colorOutline} />
                </View>
              </Swatch>
            ))}
          </View>
        </FieldGroup>
      )}
      <FieldGroup label="Scene">
        <View role="radiogroup" aria-label="Scene" style={styles.row}>
          {SCENES.map((scene) => {
            const { label, groundColor } = SCENE_THEMES[scene];
            return (
              <Swatch
                key={scene}
                accessibilityLabel={label}
                caption={label}
                isSelected={look.scene === scene}
                borderRadius={14}
                style={styles.picture}
                onPress={() => {
                  onChange({ scene });
                }}
              >
                <NightSky scene={scene} hasStars={false} style={styles.sceneSky}>
                  <SceneArtwork scene={scene} groundColor={groundColor} style={styles.sceneArtwork} />
                </NightSky>
              </Swatch>
            );
          })}
        </View>
      </FieldGroup>
    </>
  );
});

const styles = StyleSheet.create({
  // The negative margin aligns the pictures, not their selection rings, with the other fields.
  row: { flexDirection: 'row', gap: 2, marginHorizontal: -4 },
  colorRow: { gap: 0 },
  colorSwatch: { flex: 1, maxWidth: 56 },
  picture: { flex: 1 },
  color: { aspectRatio: 1, flexDirection: 'row' },
  colorOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: COLOR_SWATCH_RADIUS,
    borderWidth: 1,
    borderColor: '#8080804D',
  },
  sceneSky: { paddingTop: 12 },
  sceneArtwork: { aspectRatio: 1.6 },
});
