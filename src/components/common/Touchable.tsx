import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button by default, which dims while pressed or disabled. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  const opacityClass = props.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${opacityClass} ${className}`}
      {...props}
    />
  );
}
