import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import { Button } from '../../components/button';
import { useServices } from '../../services/use-services';

export function GiftCardButton({ cardRef }: { cardRef: RefObject<View | null> }): ReactElement {
  const { dialogs, sharing } = useServices();
  const exportCard = useAlertingMutation('We couldn’t make the gift card', async () => {
    // Captured first, because iOS dims the screen behind an action sheet.
    const base64Png = await sharing.captureView(cardRef);
    const action = await dialogs.chooseAction({
      title: 'Gift card',
      message: 'Slip it into an envelope or hide it somewhere. Anyone who scans it gets the link.',
      actions: [
        { value: 'save', label: 'Save to files' },
        { value: 'share', label: 'Share the picture' },
        { value: 'print', label: 'Print' },
      ],
    });
    if (action === 'share') await sharing.shareImage(base64Png);
    if (action === 'print') await sharing.printImage(base64Png);
    if (action === 'save' && (await sharing.saveImage(base64Png)) === 'saved') {
      await dialogs.showAlert({ title: 'Gift card saved' });
    }
  });

  return (
    <Button
      label="Save as a gift card"
      variant="secondary"
      isCompact
      isBusy={exportCard.isPending}
      onPress={() => exportCard.mutate()}
    />
  );
}
