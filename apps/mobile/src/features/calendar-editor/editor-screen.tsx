import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { createStyles } from '../../theme/create-styles';
import { DoorGrid } from './door-grid';
import { EditorHeader } from './editor-header';
import { EditorNotices } from './editor-notices';
import { EditorToolbar } from './editor-toolbar';
import { FillProgress } from './fill-progress';
import { useDoorMove } from './use-door-move';

function CalendarEditor({ calendar }: CalendarProps): ReactElement {
  const styles = useStyles();
  const move = useDoorMove(calendar.id);
  useAnnouncement(move.isActive ? move.instruction : null);

  const moveBar = (
    <View style={styles.moveBar}>
      <Text variant="bodyStrong" style={styles.instruction}>
        {move.instruction}
      </Text>
      <Button label="Done" onPress={move.finishMove} />
    </View>
  );

  return (
    <Screen
      header={<EditorHeader calendar={calendar} move={move} />}
      footer={move.isActive ? moveBar : <EditorToolbar calendar={calendar} />}
      footerStyle={styles.footer}
    >
      <EditorNotices calendar={calendar} />
      <FillProgress calendar={calendar} />
      <DoorGrid calendar={calendar} move={move} />
      <Text variant="caption" color="textMuted" isCentered>
        Touch and hold a door to move it.
      </Text>
    </Screen>
  );
}

export const EditorScreen = createCalendarRoute(CalendarEditor);

const useStyles = createStyles((colors) => ({
  footer: { gap: 8, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  moveBar: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  instruction: { flex: 1 },
}));
