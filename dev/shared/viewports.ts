export interface Viewport {
  width: number;
  height: number;
}

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
} satisfies Record<string, Viewport>;

export function formatViewport({ width, height }: Viewport): string {
  return `${width}x${height}`;
}
