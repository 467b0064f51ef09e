import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { PermissionBanner } from '../../../components/permission-banner';
import { List, ListRow } from '../../../components/list';
import type { Place } from '../../../services/place-search';
import type { PlaceSearchState } from './use-place-search';

interface PlaceResultsProps {
  searchState: PlaceSearchState;
  onChoose: (place: Place) => void;
}

export function PlaceResults({ searchState, onChoose }: PlaceResultsProps): ReactElement | null {
  if (searchState.status === 'denied') {
    return (
      <PermissionBanner
        icon={MapPinOff}
        title="Location access is off."
        message="Your phone needs it to search for places. The name you typed works without it."
      />
    );
  }
  if (searchState.status === 'failed') {
    return (
      <Banner
        icon={MapPinOff}
        title="The search isn’t answering."
        message="Try again, or carry on: the name you typed is enough."
      />
    );
  }
  if (searchState.status !== 'found') return null;
  if (searchState.places.length === 0) {
    return (
      <Banner
        icon={MapPinOff}
        title="We couldn’t find that place."
        message="Add a street or a town, or carry on: the name you typed is enough."
      />
    );
  }
  return (
    <List>
      {searchState.places.map((place) => (
        <ListRow
          key={`${place.lat},${place.lng}`}
          icon={MapPin}
          label={place.address}
          onPress={() => onChoose(place)}
        />
      ))}
    </List>
  );
}
