import emojiFontUrl from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';
import arabicFontUrl from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import hebrewFontUrl from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import chineseFontUrl from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import regularFontUrl from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import boldFontUrl from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
// The default build has no JPEG encoder.
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { Services } from '@/services/Services';
import { createFontProvider, createSkia, type FontFace } from '../../shared/canvasKitSkia';

const FONT_URLS: Record<FontFace, string> = {
  NotoSans_400Regular: regularFontUrl,
  NotoSans_700Bold: boldFontUrl,
  NotoSansArabic_400Regular: arabicFontUrl,
  NotoSansHebrew_400Regular: hebrewFontUrl,
  NotoColorEmoji_400Regular: emojiFontUrl,
  NotoSansSC_400Regular: chineseFontUrl,
};

async function fetchFont([face, url]: [string, string]): Promise<[string, Uint8Array]> {
  const response = await fetch(url);
  return [face, new Uint8Array(await response.arrayBuffer())];
}

export async function loadBrowserSkia(): Promise<Pick<Services, 'skia' | 'fontProvider'>> {
  const [canvasKit, ...fonts] = await Promise.all([
    initCanvasKit({ locateFile: () => canvasKitUrl }),
    ...Object.entries(FONT_URLS).map(fetchFont),
  ]);
  const skia = createSkia(canvasKit);
  const fontBytes = Object.fromEntries(fonts);
  return { skia, fontProvider: createFontProvider(skia, face => fontBytes[face]) };
}
