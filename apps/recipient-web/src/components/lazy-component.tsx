import type { ComponentType, VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Button } from './button';
import styles from './lazy-component.module.css';
import { Spinner } from './spinner';

interface LazyComponent<P> {
  (props: P): VNode;
  preload: () => Promise<void>;
}

/** Browsers cache a failed module import, so only a reload can repeat it. The route survives the reload. */
function LoadFailure(): VNode {
  return (
    <div class={styles.failure} role="alert">
      Part of the page didn’t load.
      <Button variant="text" onClick={() => location.reload()}>
        Try again
      </Button>
    </div>
  );
}

/** Wraps a dynamic import. The component renders synchronously once `preload` has resolved. */
export function createLazyComponent<P extends object>(
  load: () => Promise<ComponentType<P>>,
): LazyComponent<P> {
  let LoadedComponent: ComponentType<P> | undefined;

  async function preload(): Promise<void> {
    LoadedComponent = await load().catch(() => LoadFailure);
  }

  function Loader(props: P): VNode {
    const [, setIsLoaded] = useState(false);
    useEffect(() => void preload().then(() => setIsLoaded(true)), []);
    if (LoadedComponent) return <LoadedComponent {...props} />;
    return (
      <div class={styles.loading} role="status" aria-label="Loading">
        <Spinner />
      </div>
    );
  }

  return Object.assign(Loader, { preload });
}
