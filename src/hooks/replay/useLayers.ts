import { useMemo, useState } from 'react';
import type { Layer } from '../../replay/drawing/drawReplay';
import type { ProFeatureAccess } from '../useProFeature';

const FREE_LAYERS: Layer[] = ['skeleton', 'handPath'];
const DEFAULT_LAYERS: Layer[] = [...FREE_LAYERS, 'elbowAngle'];

export interface LayerControls {
  /** The layers that are on and unlocked. */
  layers: Layer[];
  isLocked(layer: Layer): boolean;
  toggleLayer(layer: Layer): void;
}

export function useLayers({
  isUnlocked,
  runWhenUnlocked,
}: ProFeatureAccess): LayerControls {
  const [chosenLayers, setChosenLayers] = useState(DEFAULT_LAYERS);
  const layers = useMemo(
    () =>
      chosenLayers.filter(layer => isUnlocked || FREE_LAYERS.includes(layer)),
    [chosenLayers, isUnlocked],
  );
  const isLocked = (layer: Layer): boolean =>
    !isUnlocked && !FREE_LAYERS.includes(layer);

  const toggleLayer = (layer: Layer): void => {
    const otherLayers = chosenLayers.filter(chosen => chosen !== layer);
    if (isLocked(layer)) {
      runWhenUnlocked(() => setChosenLayers([...otherLayers, layer]));
    } else {
      setChosenLayers(
        layers.includes(layer) ? otherLayers : [...otherLayers, layer],
      );
    }
  };

  return { layers, isLocked, toggleLayer };
}
