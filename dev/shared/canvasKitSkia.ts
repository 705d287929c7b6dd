import type { SkTextStyle, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '@/services/SkiaApi';

/** In fallback order. Noto Sans covers Latin, Cyrillic, Greek and Devanagari. */
const FONT_FACES = {
  NotoSans_400Regular: 'NotoSans',
  NotoSans_700Bold: 'NotoSans',
  NotoSansArabic_400Regular: 'NotoSansArabic',
  NotoSansHebrew_400Regular: 'NotoSansHebrew',
  NotoColorEmoji_400Regular: 'NotoColorEmoji',
  NotoSansSC_400Regular: 'NotoSansSC',
};
export type FontFace = keyof typeof FONT_FACES;

const FONT_FAMILIES = [...new Set(Object.values(FONT_FACES))];

function withFallbackFonts(style: SkTextStyle = {}): SkTextStyle {
  return { ...style, fontFamilies: FONT_FAMILIES };
}

/** A phone falls back among its system fonts; CanvasKit only among the families in a style. */
function enableFontFallback({ ParagraphBuilder }: SkiaApi): void {
  const makeBuilder = ParagraphBuilder.Make.bind(ParagraphBuilder);
  ParagraphBuilder.Make = (paragraphStyle, fontProvider) => {
    const textStyle = withFallbackFonts(paragraphStyle?.textStyle);
    const builder = makeBuilder({ ...paragraphStyle, textStyle }, fontProvider);
    const pushStyle = builder.pushStyle.bind(builder);
    builder.pushStyle = (style, ...paints) => pushStyle(withFallbackFonts(style), ...paints);
    return builder;
  };
}

/** Gives the phone's Skia API on CanvasKit. */
export function createSkia(canvasKit: CanvasKit): SkiaApi {
  // Parts of the library's web implementation read this global.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  // lib/commonjs and lib/typescript declare the same enums twice, so their types are distinct.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  enableFontFallback(skia);
  return skia;
}

export function createFontProvider(
  skia: SkiaApi,
  getFontBytes: (face: FontFace) => Uint8Array,
): SkTypefaceFontProvider {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [face, family] of Object.entries(FONT_FACES)) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(getFontBytes(face as FontFace)),
    );
    if (!typeface) throw new Error(`CanvasKit cannot read the font ${face}.`);
    fontProvider.registerFont(typeface, family);
  }
  return fontProvider;
}
