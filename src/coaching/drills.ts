import type { Area } from './areas';
import { DRILL_CATALOG, type DrillId, type DrillText } from './drillCatalog';

export interface Drill extends DrillText {
  id: DrillId;
}

function isDrillId(id: string): id is DrillId {
  return Object.keys(DRILL_CATALOG).includes(id);
}

export function getDrill(id: string): Drill {
  if (!isDrillId(id)) {
    throw new RangeError(`No drill has the id "${id}".`);
  }
  return { id, ...DRILL_CATALOG[id] };
}

const DRILLS = Object.keys(DRILL_CATALOG).map(getDrill);

/** Returns the area's drills, ordered from basic to advanced. */
export function getDrillsForArea(area: Area): Drill[] {
  return DRILLS.filter(drill => drill.area === area);
}
