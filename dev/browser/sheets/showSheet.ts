import './sheets.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows system UI in its own React root, outside the app's tree. Resolves the value that closes it. */
export function showSheet<Result>(
  render: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<Result>(resolve => root.render(render(resolve))).finally(() => {
    root.unmount();
    container.remove();
  });
}
