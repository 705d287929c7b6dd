import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeScope';
import { COLORS } from '@/theme/tokens';

const VIEW_WIDTH = 260;
const VIEW_HEIGHT = 186;
const TEXT_LINE_WIDTHS = [80, 72, 76, 44, 0, 78, 70, 80, 52, 0, 74, 60];
const INFINITY_PATH =
  'M0 0c-3-4-5-6-8-6a6 6 0 0 0 0 12c3 0 5-2 8-6s5-6 8-6a6 6 0 0 1 0 12c-3 0-5-2-8-6z';

/** The sheets are paper, so they keep the light colours in both themes. */
const INK = COLORS.light;

function Paper(): ReactElement {
  return (
    <>
      <Rect x={-2} y={2} width={108} height={148} rx={8} fill={INK.black} opacity={0.07} />
      <Rect width={104} height={146} rx={6} fill={INK.white} stroke={INK.border} />
    </>
  );
}

function DocumentSheet({ headingColor }: { headingColor: string }): ReactElement {
  return (
    <>
      <Paper />
      <Rect x={12} y={13} width={38} height={6} rx={2} fill={headingColor} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={12}
          y={28 + index * 7.5}
          width={width}
          height={2}
          rx={1}
          fill="#a1a1aa"
        />
      ))}
      <Path
        d="M64 134q4-14 8-4t8-3 6 4 7-3"
        fill="none"
        stroke="#1e3a8a"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
}

function PhotoSheet(): ReactElement {
  return (
    <>
      <Paper />
      <Rect x={6} y={6} width={92} height={134} fill="#ffa878" />
      <Circle cx={30} cy={36} r={11} fill="#fff3e6" />
      <Path d="M6 98l22-36 20 26 22-30 28 38v44H6z" fill="#5b3a7a" />
      <Path d="M6 114q24-16 48-4t44-6v36H6z" fill="#34224f" />
    </>
  );
}

/** Three fanned sheets under an infinity badge. */
export function PaywallArtwork({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <G transform="translate(6 32) rotate(-12)">
        <PhotoSheet />
      </G>
      <G transform="translate(152 10) rotate(12)">
        <DocumentSheet headingColor={INK.accent} />
      </G>
      <G transform="translate(78 4)">
        <DocumentSheet headingColor={INK.magenta} />
      </G>
      <G transform="translate(130 154)">
        <Circle r={27} fill={colors['accent-fill']} stroke={colors.background} strokeWidth={4} />
        <Path d={INFINITY_PATH} fill="none" stroke={colors.white} strokeWidth={2.2} />
      </G>
    </Svg>
  );
}
