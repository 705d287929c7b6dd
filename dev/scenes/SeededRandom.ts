/** The Park-Miller generator. The same seed gives the same sequence on every machine. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // Consecutive seeds would otherwise start with correlated values.
    this.state = 1 + Math.floor(Math.abs(Math.sin(seed + 1)) * 1e9);
  }

  getNumber(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * this.state) / MODULUS;
  }

  getBoolean(probability: number): boolean {
    return this.getNumber(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))];
  }

  /** Returns a CSS colour of any hue. Both ranges are percentages. */
  getColor(saturation: [number, number], lightness: [number, number]): string {
    const hue = Math.round(this.getNumber(0, 360));
    return `hsl(${hue},${this.getNumber(...saturation)}%,${this.getNumber(...lightness)}%)`;
  }
}
