import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor, Scene } from '@advent/domain/options';
import type { DoorType } from '@advent/domain/schemas/door';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/card';
import { DoorPattern } from '../../components/door-pattern';
import { DOOR_TYPE_DETAILS, DOOR_TYPES } from '../../components/door-types';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { createStyles } from '../../theme/create-styles';

const NARROW_WINDOW_WIDTH = 350;

const TILE_COLORS: Record<DoorType, CardColor> = {
  photo: 'cranberry',
  handwriting: 'cream',
  voice: 'pine',
  scratch: 'gold',
  coupon: 'midnight',
  invite: 'blush',
  clue: 'pine',
  question: 'cranberry',
  song: 'cream',
};

interface TypePickerProps {
  scene: Scene;
  selectedType: DoorType | undefined;
  onChoose: (type: DoorType) => void;
}

export function TypePicker({ scene, selectedType, onChoose }: TypePickerProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <>
      <Text role="heading" variant="title">
        What’s behind this door?
      </Text>
      <View style={styles.grid}>
        {DOOR_TYPES.map((type, index) => {
          const { label, icon: Icon } = DOOR_TYPE_DETAILS[type];
          const palette = CARD_PALETTES[TILE_COLORS[type]];
          const isSelected = type === selectedType;
          return (
            <Touchable
              key={type}
              accessibilityLabel={label}
              aria-selected={isSelected}
              haptic="selection"
              onPress={() => onChoose(type)}
              style={styles.tile}
            >
              <Card style={[styles.card, isSelected && styles.selectedCard]}>
                <View style={styles.picture}>
                  <DoorPattern color={TILE_COLORS[type]} patternIndex={index} scene={scene} />
                  <View style={[styles.badge, { backgroundColor: palette.base }]}>
                    <Icon size={32} strokeWidth={1.6} color={palette.text} />
                  </View>
                </View>
                <Text
                  variant="bodyStrong"
                  isCentered
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={[styles.label, isNarrow && styles.narrowLabel]}
                >
                  {label}
                </Text>
              </Card>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexBasis: '30%', flexGrow: 1 },
  card: { borderRadius: 18 },
  selectedCard: {
    outlineWidth: 2.5,
    outlineOffset: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  picture: { aspectRatio: 1.25, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  badge: { padding: 11, borderRadius: 27 },
  label: { paddingVertical: 9, paddingHorizontal: 2, fontSize: 14 },
  narrowLabel: { fontSize: 12.5 },
}));
