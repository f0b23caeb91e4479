/** Hands out names that differ even when case is ignored, by numbering repeats: "Plan", "Plan (2)". */
export class UniqueNames {
  private readonly claimedNames = new Set<string>();
  /** Keeps the search linear when many names are equal. */
  private readonly lastNumbers = new Map<string, number>();

  constructor(reservedNames: string[] = []) {
    reservedNames.forEach(name => this.claimedNames.add(name.toLowerCase()));
  }

  /** `formatName` receives the empty string, then " (2)", " (3)" and so on. */
  claimName(formatName: (suffix: string) => string): string {
    const plainName = formatName('');
    let number = this.lastNumbers.get(plainName) ?? 1;
    let name = plainName;
    while (this.claimedNames.has(name.toLowerCase())) {
      name = formatName(` (${++number})`);
    }
    this.lastNumbers.set(plainName, number);
    this.claimedNames.add(name.toLowerCase());
    return name;
  }
}
