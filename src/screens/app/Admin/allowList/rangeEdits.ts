/** Unsaved changes as a difference from the saved list, so that they keep what another administrator saves meanwhile. */
interface RangeEdits {
  addedRanges: string[];
  removedRanges: string[];
}

export const NO_RANGE_EDITS: RangeEdits = {addedRanges: [], removedRanges: []};

export function getRangeEdits(savedRanges: string[], ranges: string[]): RangeEdits {
  return {
    addedRanges: ranges.filter(range => !savedRanges.includes(range)),
    removedRanges: savedRanges.filter(range => !ranges.includes(range)),
  };
}

export function applyRangeEdits(savedRanges: string[], {addedRanges, removedRanges}: RangeEdits): string[] {
  return [...new Set([...savedRanges, ...addedRanges])].filter(range => !removedRanges.includes(range));
}
