import { CARD_PALETTES } from '@advent/design/tokens';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOwnerKey } from '../../api/owner-key';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import { Button } from '../../components/button';
import { NightSky } from '../../components/night-sky';
import { Text } from '../../components/text';
import { useRuntime } from '../../runtime-context';
import { RADII } from '../../theme/metrics';
import { useCopy } from '../share/use-copy';
import { formatRecoveryCode } from './recovery-code';

const MASKED_CODE = formatRecoveryCode('0').replaceAll('0', '•');
const { accent, text } = CARD_PALETTES.midnight;

function CodeDisplay({ code }: { code: string | null }): ReactElement {
  const groups = (code ?? MASKED_CODE).split('-');
  // Spaces make a screen reader spell each group.
  const spokenCode = groups.map((group) => Array.from(group).join(' ')).join(', ');
  return (
    <NightSky style={styles.card}>
      <KeyRound size={26} color={accent} />
      <View accessible aria-label={code ? spokenCode : 'Your recovery code is hidden'} style={styles.groups}>
        {groups.map((group, index) => (
          <Text key={index} variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.group}>
            {group}
          </Text>
        ))}
      </View>
    </NightSky>
  );
}

/** The code grants full access, so it stays masked until the creator asks for it. */
export function RecoveryCodeCard(): ReactElement {
  const { actions, services } = useRuntime();
  const { isCopied, copyText } = useCopy();
  const [code, setCode] = useState<string | null>(null);
  const reveal = useAlertingMutation('We couldn’t read your code', async () => {
    setCode(formatRecoveryCode(await getOwnerKey(services)));
    actions.setPreferences({ hasViewedRecoveryCode: true });
  });

  return (
    <>
      <CodeDisplay code={code} />
      {code ? (
        <View style={styles.buttons}>
          <Button
            label={isCopied ? 'Copied' : 'Copy'}
            icon={isCopied ? Check : Copy}
            variant="secondary"
            style={styles.button}
            onPress={() => copyText(code)}
          />
          <Button
            label="Save"
            icon={Share}
            variant="secondary"
            style={styles.button}
            onPress={() => void services.sharing.shareText(code)}
          />
        </View>
      ) : (
        <Button label="Show my code" icon={Eye} onPress={() => reveal.mutate()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 12,
    paddingVertical: 24,
    borderRadius: RADII.card,
  },
  groups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'stretch', gap: 6 },
  group: {
    minWidth: 76,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: CARD_PALETTES.midnight.base,
    color: text,
    fontSize: 18,
    letterSpacing: 1,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});
