import { getCyclicItem } from '@advent/design/cyclic-item';
import { DOOR_IDEAS } from '@advent/domain/templates/ideas';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';

export type Idea = (typeof DOOR_IDEAS)[number];

// DOOR_IDEAS is grouped by type. A prime step changes the type each time and repeats no idea early.
const IDEA_INDEX_STEP = 11;

export function IdeaCard({ onChoose }: { onChoose: (idea: Idea) => void }): ReactElement {
  const [ideaIndex, setIdeaIndex] = useState(() => Math.floor(Math.random() * DOOR_IDEAS.length));
  const idea = getCyclicItem(DOOR_IDEAS, ideaIndex);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="eyebrow" color="primary" style={styles.title}>
          Need an idea?
        </Text>
        <IconButton
          icon={Shuffle}
          variant="plain"
          accessibilityLabel="Another idea"
          onPress={() => setIdeaIndex(ideaIndex + IDEA_INDEX_STEP)}
        />
      </View>
      <Text variant="script" aria-live="polite" testID="idea-prompt">
        {idea.prompt}
      </Text>
      <Button
        label="Use this idea"
        variant="secondary"
        isCompact
        icon={DOOR_TYPE_DETAILS[idea.type].icon}
        onPress={() => onChoose(idea)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingTop: 4, paddingBottom: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: 12 },
});
