import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme/ThemeScope';
import type { Tone } from './AppText';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'foreground', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph color={colors[tone]} size={size} aria-hidden />;
}
