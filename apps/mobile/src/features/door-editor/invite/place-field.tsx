import { TEXT_LIMITS } from '@advent/domain/limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { List, ListRow } from '../../../components/list';
import { TextField } from '../../../components/text-field';
import type { Place } from '../../../services/place-search';
import { useConnection } from '../../../store/hooks';
import type { FormProps } from '../door-props';
import { PlaceResults } from './place-results';
import { usePlaceSearch } from './use-place-search';

const NO_PIN = { lat: undefined, lng: undefined, placeAddress: undefined };

/** Searches on request rather than per keystroke, because the system geocoders are rate-limited. */
export function PlaceField({ draft, onChange }: Omit<FormProps<'invite'>, 'door'>): ReactElement {
  const { searchState, searchPlaces, resetSearch } = usePlaceSearch();
  const isOffline = useConnection() === 'offline';
  const query = draft.placeName.trim();
  const hasPin = draft.lat !== undefined;

  function startSearch(): void {
    Keyboard.dismiss();
    if (query !== '' && !isOffline) void searchPlaces(query);
  }

  function choosePlace({ address, lat, lng }: Place): void {
    resetSearch();
    onChange({ placeAddress: address, lat, lng });
  }

  function changePlaceName(placeName: string): void {
    resetSearch();
    onChange({ placeName });
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Place"
        placeholder="A name or an address"
        icon={MapPin}
        returnKeyType="search"
        onSubmitEditing={startSearch}
        maxCodePoints={TEXT_LIMITS.placeName}
        value={draft.placeName}
        onChangeText={changePlaceName}
      />
      {hasPin ? (
        <List>
          <ListRow
            icon={MapPinCheck}
            label="Pinned on the map"
            detail={draft.placeAddress}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel="Remove the pin"
                onPress={() => onChange(NO_PIN)}
              />
            }
          />
        </List>
      ) : (
        <Button
          label="Find it on the map"
          icon={Search}
          variant="secondary"
          isCompact
          isBusy={searchState.status === 'searching'}
          isDisabled={query === ''}
          disabledReason={isOffline ? 'Searching needs a connection. The name alone is enough.' : null}
          onPress={startSearch}
        />
      )}
      <PlaceResults searchState={searchState} onChoose={choosePlace} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
