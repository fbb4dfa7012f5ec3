export function BadgeCelebration(): null {
  return null;
}
