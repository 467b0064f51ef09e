import type { ComponentChildren, VNode } from 'preact';
import styles from './button.module.css';
import { Spinner } from './spinner';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  children: ComponentChildren;
  variant?: ButtonVariant;
  type?: 'button' | 'submit';
  isPending?: boolean;
  onClick?: () => void;
}

export function Button({
  children,
  variant = 'primary',
  type = 'button',
  isPending,
  onClick,
}: ButtonProps): VNode {
  // aria-disabled retains keyboard focus, which the disabled attribute would drop.
  function handleClick(event: Event): void {
    if (isPending) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      class={styles.button}
      data-variant={variant}
      type={type}
      aria-disabled={isPending}
      onClick={handleClick}
    >
      {isPending && <Spinner />}
      {children}
    </button>
  );
}

interface LinkButtonProps {
  children: ComponentChildren;
  href: string;
  variant?: ButtonVariant;
  isExternal?: boolean;
}

export function LinkButton({ children, href, variant = 'primary', isExternal }: LinkButtonProps): VNode {
  return (
    <a
      class={styles.button}
      data-variant={variant}
      href={href}
      target={isExternal ? '_blank' : undefined}
      rel="noreferrer"
    >
      {children}
    </a>
  );
}

interface IconButtonProps {
  children: ComponentChildren;
  label: string;
  isDisabled?: boolean;
  onClick: () => void;
}

export function IconButton({ children, label, isDisabled, onClick }: IconButtonProps): VNode {
  return (
    <button
      class={styles.iconButton}
      type="button"
      aria-label={label}
      aria-disabled={isDisabled}
      onClick={isDisabled ? undefined : onClick}
    >
      {children}
    </button>
  );
}
