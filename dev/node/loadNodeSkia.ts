import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
// The default build has no JPEG encoder.
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type { SkiaApi } from '@/services/SkiaApi';
import { createFontProvider, createSkia, type FontFace } from '../shared/canvasKitSkia';

const FONT_DIRECTORIES: Record<FontFace, string> = {
  NotoSans_400Regular: 'noto-sans/400Regular',
  NotoSans_700Bold: 'noto-sans/700Bold',
  NotoSansArabic_400Regular: 'noto-sans-arabic/400Regular',
  NotoSansHebrew_400Regular: 'noto-sans-hebrew/400Regular',
  NotoColorEmoji_400Regular: 'noto-color-emoji/400Regular',
  NotoSansSC_400Regular: 'noto-sans-sc/400Regular',
};

let skiaPromise: Promise<SkiaApi> | undefined;
let fontProvider: SkTypefaceFontProvider | undefined;

async function initSkia(): Promise<SkiaApi> {
  const skia = createSkia(await initCanvasKit());
  // The web implementation calls fetch, which does not read file: URLs in Node.
  skia.Data.fromURI = async uri => skia.Data.fromBytes(await readFile(fileURLToPath(uri)));
  return skia;
}

function readFontBytes(face: FontFace): Uint8Array {
  const fontPath = require.resolve(`@expo-google-fonts/${FONT_DIRECTORIES[face]}/${face}.ttf`);
  return new Uint8Array(readFileSync(fontPath));
}

/** Compiles CanvasKit on the first call. */
export function loadNodeSkia(): Promise<SkiaApi> {
  return (skiaPromise ??= initSkia());
}

/** Reads the fonts on the first call. */
export function getNodeFontProvider(skia: SkiaApi): SkTypefaceFontProvider {
  return (fontProvider ??= createFontProvider(skia, readFontBytes));
}
