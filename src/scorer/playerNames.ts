export const MAX_PLAYER_NAME_LENGTH = 20;

export function getDefaultPlayerName(playerIndex: number): string {
  return `Player ${playerIndex + 1}`;
}

export function isDefaultPlayerName(name: string): boolean {
  return /^Player \d+$/.test(name);
}

/** Trims each name, gives an empty one its default, and numbers duplicates: "Sam", "Sam 2". */
export function createUniqueNames(names: string[]): string[] {
  const usedNames = new Set<string>();
  return names.map((name, playerIndex) => {
    const baseName =
      name.replace(/\s+/g, ' ').trim() || getDefaultPlayerName(playerIndex);
    let uniqueName = baseName;
    for (let suffix = 2; usedNames.has(uniqueName.toLowerCase()); suffix++) {
      uniqueName = `${baseName} ${suffix}`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}
