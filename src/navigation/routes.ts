import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

/** Where a finished scan leads: Print Preview, or the screen that lists it. */
export type ScanDestination = 'print' | 'scans';

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PrintPreview: { draftId: string };
  Pages: { draftId: string };
  SheetZoom: { draftId: string; sideIndex: number };
  Notes: undefined;
  /** Without parameters it starts a new note. */
  NoteEditor: { noteId: string; isTruncated?: boolean } | undefined;
  /** Without parameters it starts a new scan. With `retakeIndex` it replaces that page. */
  Scanner: { scanId: string; retakeIndex?: number } | undefined;
  ScanEdit: { scanId: string; pageIndex: number };
  ScanReview: { scanId: string; destination: ScanDestination };
  Scans: undefined;
  ScanDocument: { scanId: string };
  Paywall: undefined;
  PrinterHelp: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
