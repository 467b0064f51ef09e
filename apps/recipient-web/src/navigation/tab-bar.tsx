import type { VNode } from 'preact';
import styles from './tab-bar.module.css';
import { TABS, type Tab } from './tabs';

export function TabBar({ currentTab }: { currentTab: Tab }): VNode {
  return (
    <nav class={styles.bar} aria-label="Sections">
      {TABS.map(({ segment, label, Icon }) => (
        <a
          key={segment}
          class={styles.tab}
          href={`#${segment}`}
          aria-current={segment === currentTab.segment ? 'page' : undefined}
          onClick={() => scrollTo(0, 0)}
        >
          <Icon size={20} />
          {label}
        </a>
      ))}
    </nav>
  );
}
