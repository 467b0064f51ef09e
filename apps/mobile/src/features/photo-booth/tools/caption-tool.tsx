import { getDateInZone } from '@advent/domain/plain-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/chip';
import { TextField } from '../../../components/text-field';
import { useServices } from '../../../services/use-services';
import { type Composition, MAX_CAPTION_LENGTH } from '../../../store/composition';
import { SCREEN_PADDING } from '../../../theme/metrics';
import type { EditComposition } from '../model/use-composition-history';

interface CaptionToolProps {
  composition: Composition;
  isKeyboardVisible: boolean;
  onEdit: EditComposition;
}

export function CaptionTool({ composition, isKeyboardVisible, onEdit }: CaptionToolProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const { caption, stampDate } = composition;

  function setStampDate(date: string | null): void {
    onEdit((current) => ({ ...current, stampDate: date }));
  }

  return (
    <View style={styles.tool}>
      <TextField
        label="Caption"
        placeholder="us, mostly"
        returnKeyType="done"
        value={caption}
        maxCodePoints={MAX_CAPTION_LENGTH}
        onChangeText={(text) => {
          onEdit((current) => ({ ...current, caption: text }), 'caption');
        }}
      />
      {!isKeyboardVisible && (
        <View style={styles.dateRow}>
          <Chip
            role="checkbox"
            label="Date stamp"
            icon={stampDate === null ? CalendarDays : Check}
            isSelected={stampDate !== null}
            onPress={() => {
              setStampDate(stampDate === null ? getDateInZone(clock.now(), clock.getTimeZone()) : null);
            }}
          />
          {stampDate !== null && (
            <DateTimePicker
              mode="date"
              accessibilityLabel="Stamp date"
              value={stampDate}
              onChange={setStampDate}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
