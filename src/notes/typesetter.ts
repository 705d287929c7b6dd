import type { SkParagraph, SkParagraphBuilder, SkTextStyle } from '@shopify/react-native-skia';
import {
  FONT_WEIGHT_BOLD,
  FONT_WEIGHT_NORMAL,
  TEXT_ALIGN_START,
  TEXT_DIRECTION_LTR,
  TEXT_DIRECTION_RTL,
} from '@/imaging/skiaEnums';
import type { Services } from '@/services/Services';
import { getLineHeightPt, type TextFormat, type TextRun } from './notePage';

export type TextServices = Pick<Services, 'skia' | 'fontProvider' | 'locale'>;

/** Lays out `run`, passes the paragraph to `read`, and disposes it. */
export type Typesetter = <Result>(run: TextRun, read: (paragraph: SkParagraph) => Result) => Result;

/** Measuring and drawing both use a typesetter, so they break lines at the same characters. */
export function createTypesetter(services: TextServices, widthPt: number): Typesetter {
  // A builder owns the font fallback cache, so each is reused. The native one has no `dispose`.
  const builders = new Map<string, SkParagraphBuilder>();

  return ({ text, format, indentPt }, read) => {
    const key = `${format.fontSizePt} ${format.isBold} ${format.direction}`;
    const builder = builders.get(key) ?? createBuilder(services, format);
    builders.set(key, builder);

    builder.reset();
    if (indentPt > 0) builder.addPlaceholder(indentPt, 1);
    const paragraph = builder.addText(text).build();
    try {
      paragraph.layout(widthPt);
      return read(paragraph);
    } finally {
      paragraph.dispose();
    }
  };
}

function createBuilder(services: TextServices, format: TextFormat): SkParagraphBuilder {
  const { skia, fontProvider, locale } = services;
  // No family is named, so Skia takes the system's sans-serif font and falls back for each script.
  const textStyle: SkTextStyle = {
    fontSize: format.fontSizePt,
    color: skia.Color('black'),
    fontStyle: { weight: format.isBold ? FONT_WEIGHT_BOLD : FONT_WEIGHT_NORMAL },
    locale,
  };
  return skia.ParagraphBuilder.Make(
    {
      textStyle,
      textAlign: TEXT_ALIGN_START,
      textDirection: format.direction === 'rtl' ? TEXT_DIRECTION_RTL : TEXT_DIRECTION_LTR,
      strutStyle: {
        fontSize: format.fontSizePt,
        strutEnabled: true,
        forceStrutHeight: true,
        halfLeading: true,
        heightMultiplier: getLineHeightPt(format) / format.fontSizePt,
      },
    },
    fontProvider,
  );
}
