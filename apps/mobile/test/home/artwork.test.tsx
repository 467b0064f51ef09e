import { SCENES } from '@advent/domain/options';
import { render, screen } from '@testing-library/react-native';
import { Path, Pattern } from 'react-native-svg';
import { DoorPattern } from '../../src/components/door-pattern';
import { SceneArtwork } from '../../src/components/scene-artwork';

jest.unmock('../../src/components/artwork');

test.each(SCENES)('react-native-svg parses the %s illustration', (scene) => {
  render(<SceneArtwork scene={scene} groundColor="#123456" />);

  expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.fill)).toContain('#123456');
});

test('a door pattern tiles its shapes', () => {
  render(<DoorPattern color="pine" />);

  expect(screen.UNSAFE_getByType(Pattern).findAllByType(Path)).toHaveLength(2);
});
