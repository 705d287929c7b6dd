import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PrintPreview: { draftId: string };
  Pages: { draftId: string };
  SheetZoom: { draftId: string; sideIndex: number };
  Notes: undefined;
  /** Without parameters it starts a new note. */
  NoteEditor: { noteId: string; isTruncated?: boolean } | undefined;
  Paywall: undefined;
  PrinterHelp: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
