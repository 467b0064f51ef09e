import { useLayoutEffect } from 'preact/hooks';

const LEAF_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, Home: -Infinity, End: Infinity };

export function usePageKeys(turnLeaves: (leafOffset: number) => void): void {
  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const leafOffset = LEAF_OFFSETS[event.key];
      const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
      const isForOtherControl = event.target instanceof Element && event.target.closest('input, dialog');
      if (!leafOffset || hasModifier || isForOtherControl) return;
      event.preventDefault();
      turnLeaves(leafOffset);
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [turnLeaves]);
}
