import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services/use-services';

const CONFIRMATION_DURATION_MS = 2500;

export function useCopy(): { isCopied: boolean; copyText: (text: string) => void } {
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    AccessibilityInfo.announceForAccessibility('Copied');
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return { isCopied, copyText: (text) => void sharing.copyText(text).then(() => setIsCopied(true)) };
}
