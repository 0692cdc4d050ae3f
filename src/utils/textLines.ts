// One native text view of unbounded length, such as minified JSON, would defeat virtualisation.
const SEGMENT_PATTERN = /[^]{1,2000}(?:\s|$)|[^]{1,2000}/gu;

export interface TextSegment {
  text: string;
  /** Absent when the segment continues a long line. */
  lineNumber?: number;
}

/** Splits `text` into lines, and a long line into segments that end at a space where there is one. */
export function splitIntoSegments(text: string): TextSegment[] {
  return text
    .trimEnd()
    .split(/\r\n|\r|\n/)
    .flatMap((line, lineIndex) =>
      (line.match(SEGMENT_PATTERN) ?? ['']).map((segmentText, segmentIndex) => ({
        text: segmentText,
        lineNumber: segmentIndex === 0 ? lineIndex + 1 : undefined,
      })),
    );
}
