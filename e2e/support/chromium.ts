import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function listCandidatePaths(): string[] {
  const { PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;
  const windowsDirectories = [PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA].filter(
    directory => directory !== undefined,
  );
  return [
    ...PATH.split(delimiter).flatMap(directory =>
      EXECUTABLE_NAMES.map(name => join(directory, name)),
    ),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...windowsDirectories.flatMap(directory => [
      join(directory, 'Chromium/Application/chrome.exe'),
      join(directory, 'Google/Chrome/Application/chrome.exe'),
    ]),
  ];
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : listCandidatePaths()).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`
      : 'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-lcd-text'] });
}
