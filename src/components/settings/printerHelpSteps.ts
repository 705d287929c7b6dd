import { Platform } from 'react-native';

interface HelpStep {
  title: string;
  text: string;
}

const IOS_STEPS: HelpStep[] = [
  {
    title: 'Check that it supports AirPrint',
    text: 'Most Wi-Fi printers do. Some need AirPrint turned on in their own network settings.',
  },
  {
    title: 'Choose it in the print dialog',
    text: 'Tap Print in Platen, then Printer at the top of the dialog. Nearby printers can take a few seconds to appear.',
  },
];

const ANDROID_STEPS: HelpStep[] = [
  {
    title: 'Turn on a print service',
    text: 'In your phone’s Settings, search for Printing and turn on Default Print Service. Some printers need their maker’s print service from Google Play.',
  },
  {
    title: 'Choose it in the print dialog',
    text: 'Tap Print in Platen, then the list at the top of the dialog, then All printers.',
  },
];

export const PRINTER_HELP_STEPS: HelpStep[] = [
  {
    title: 'Use the same Wi-Fi network',
    text: 'This device and the printer must be on one network. Guest networks and VPNs often hide printers.',
  },
  ...(Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS),
  {
    title: 'Restart the printer',
    text: 'Turn it off and on, and wait a minute for it to rejoin the network. If it is still missing, restart your router too.',
  },
];
