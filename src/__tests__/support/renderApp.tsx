import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';

/** Screens wait for real file and image work. */
export const WAIT_OPTIONS = { timeout: 30_000 };

/** Launches the whole app on the Node stand-ins and waits for Home. */
export async function renderApp(services?: NodeServices): Promise<NodeServices> {
  const appServices = services ?? (await createNodeServices());
  render(<App services={appServices} />);
  await findText('Platen');
  return appServices;
}

export function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

export function findControl(label: string | RegExp) {
  return screen.findByLabelText(label, {}, WAIT_OPTIONS);
}

export async function pressControl(label: string | RegExp): Promise<void> {
  const control = await findControl(label);
  await act(async () => fireEvent.press(control));
}

/** React Navigation labels a tab only on iOS. On Android its text is its accessible name. */
export async function pressTab(title: string): Promise<void> {
  const tab = await findText(title);
  await act(async () => fireEvent.press(tab));
}

/** Jest has no layout engine, so a test gives each `MeasuredView` its size. */
export async function layOutMeasuredViews(width = 390, height = 320): Promise<void> {
  for (const view of await screen.findAllByTestId('measured-view', {}, WAIT_OPTIONS)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width, height } } });
  }
}

/** Calls every listener that has subscribed to React Native's mock of AppState in this test. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

/** Fakes the timers that the app sets. React's own scheduling stays real, so it cannot stall. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
