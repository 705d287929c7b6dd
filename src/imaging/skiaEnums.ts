import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia';

// Importing one of Skia's enums at run time loads its native module, so the values are declared
// here. Each annotation makes the compiler check the number against the library.

export const ALPHA_TYPE_UNPREMUL: AlphaType.Unpremul = 3;
export const BLEND_MODE_COLOR_DODGE: BlendMode.ColorDodge = 18;
export const BLEND_MODE_DARKEN: BlendMode.Darken = 16;
export const BLEND_MODE_LIGHTEN: BlendMode.Lighten = 17;
export const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const FILTER_MODE_NEAREST: FilterMode.Nearest = 0;
export const FONT_WEIGHT_BOLD: FontWeight.Bold = 700;
export const FONT_WEIGHT_NORMAL: FontWeight.Normal = 400;
export const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_MODE_LINEAR: MipmapMode.Linear = 2;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const TEXT_ALIGN_START: TextAlign.Start = 4;
export const TEXT_DIRECTION_LTR: TextDirection.LTR = 1;
export const TEXT_DIRECTION_RTL: TextDirection.RTL = 0;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
