import type { ReactElement, ReactNode } from 'react';

interface SheetProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
  onCancel: () => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function Sheet({ title, actions, children, onCancel }: SheetProps): ReactElement {
  return (
    <dialog
      ref={openDialog}
      className="system-sheet"
      aria-label={title}
      onCancel={() => onCancel()}
    >
      <header>
        <h2>{title}</h2>
        <small>Stand-in for the system</small>
      </header>
      <main>{children}</main>
      <footer>{actions}</footer>
    </dialog>
  );
}
