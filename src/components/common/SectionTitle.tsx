import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="footnote"
      tone="muted"
      className="px-1 pb-2 pt-4 font-semibold"
    >
      {title}
    </AppText>
  );
}
