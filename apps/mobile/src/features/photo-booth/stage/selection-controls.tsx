import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { areCompositionsEqual, type Composition } from '../../../store/composition';
import type { EditComposition } from '../model/use-composition-history';
import { getPhotoActions, getStickerActions, type SelectionAction } from './selection-actions';

interface SelectionControlsProps {
  composition: Composition;
  selectedId: string;
  onEdit: EditComposition;
}

/** A column of buttons on each side of the card. */
export function SelectionControls({ composition, selectedId, onEdit }: SelectionControlsProps): ReactElement {
  const { moveActions, otherActions } = composition.stickers.some(({ id }) => id === selectedId)
    ? getStickerActions(selectedId)
    : getPhotoActions(selectedId, composition.layout === 'strip');

  function renderColumn(actions: SelectionAction[]): ReactElement {
    return (
      <ScrollView style={styles.column} contentContainerStyle={styles.buttons} alwaysBounceVertical={false}>
        {actions.map(({ label, icon, update }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            isDisabled={areCompositionsEqual(update(composition), composition)}
            onPress={() => {
              onEdit(update);
            }}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <>
      <View style={[styles.side, styles.leftSide]}>{renderColumn(moveActions)}</View>
      <View style={[styles.side, styles.rightSide]}>{renderColumn(otherActions)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  leftSide: { left: 8 },
  rightSide: { right: 8 },
  column: { flexGrow: 0 },
  buttons: { gap: 6 },
});
