/** Hands out names that differ even when case is ignored, by numbering repeats: "Plan", "Plan (2)". */
export class UniqueNames {
  private readonly claimedNames = new Set<string>();
  /** Keeps many equal names linear. */
  private readonly lastNumbers = new Map<string, number>();
  private readonly formatName: (text: string, suffix: string) => string;

  constructor(formatName: (text: string, suffix: string) => string) {
    this.formatName = formatName;
  }

  claimName(text: string): string {
    let number = this.lastNumbers.get(text) ?? 0;
    let name: string;
    do {
      number++;
      name = this.formatName(text, number > 1 ? ` (${number})` : '');
    } while (this.claimedNames.has(name.toLowerCase()));
    this.lastNumbers.set(text, number);
    this.claimedNames.add(name.toLowerCase());
    return name;
  }
}
