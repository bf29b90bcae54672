/** RFC 5545 allows 75 bytes, and a continuation line starts with a space. */
const MAX_SEGMENT_BYTES = 74;

const encoder = new TextEncoder();
const segmentBuffer = new Uint8Array(MAX_SEGMENT_BYTES);

function foldLine(line: string): string {
  const segments: string[] = [];
  for (let start = 0; start < line.length;) {
    // `encodeInto` reads only the whole characters that fit.
    const { read } = encoder.encodeInto(line.slice(start), segmentBuffer);
    segments.push(line.slice(start, start + read));
    start += read;
  }
  return segments.join('\r\n ');
}

/** Gives the result of ical-generator's `foldLines`, which creates a `TextEncoder` per character. */
export function foldLines(text: string): string {
  return text.split('\r\n').map(foldLine).join('\r\n');
}
