import {
  createContext,
  Fragment,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { createId } from '@/core/ids';
import { ThemeScope } from '@/theme/ThemeScope';

/** Shows the rendered element above every screen, and resolves the value that closes it. */
export type OpenOverlay = <Result>(
  renderOverlay: (close: (result: Result) => void) => ReactNode,
) => Promise<Result>;

const OverlayContext = createContext<OpenOverlay | undefined>(undefined);

/**
 * Overlays are plain views, not `Modal`s: iOS refuses to present a picker or the print dialog while
 * a `Modal` is still being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<{ id: string; element: ReactNode }[]>([]);

  const openOverlay = useCallback<OpenOverlay>(
    renderOverlay =>
      new Promise(resolve => {
        const id = createId();
        const element = renderOverlay(result => {
          setOverlays(current => current.filter(overlay => overlay.id !== id));
          resolve(result);
        });
        Keyboard.dismiss();
        setOverlays(current => [...current, { id, element }]);
      }),
    [],
  );

  return (
    <OverlayContext value={openOverlay}>
      <View className="flex-1" collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}

export function useOpenOverlay(): OpenOverlay {
  const openOverlay = use(OverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay was called outside OverlayProvider.');
  return openOverlay;
}

/** The overlays that its children open are dark in both themes. */
export function DarkOverlayScope({ children }: { children: ReactNode }): ReactElement {
  const openOverlay = useOpenOverlay();
  const openDarkOverlay = useCallback<OpenOverlay>(
    renderOverlay =>
      openOverlay(close => (
        <View className="absolute inset-0">
          <ThemeScope scheme="dark">{renderOverlay(close)}</ThemeScope>
        </View>
      )),
    [openOverlay],
  );
  return <OverlayContext value={openDarkOverlay}>{children}</OverlayContext>;
}
