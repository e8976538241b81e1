// Extracts the dialogue from SRT and WebVTT subtitles.
import { decode } from 'html-entities';

const TIMESTAMP = '(?:\\d{1,3}:)?\\d{1,2}:\\d{2}(?:[.,]\\d{1,3})?';
const TIMING_LINE = new RegExp(`^${TIMESTAMP} *--> *${TIMESTAMP}`);
const VTT_METADATA_BLOCK = /^(?:WEBVTT|NOTE|STYLE|REGION)\b/;
const RUBY_TEXT = /<rt>[^<]*/gi;
const MARKUP = /<\/?(?:[A-Za-z][^<>]*|\d[\d:.]+)>|\{\\[^{}]*\}/g;

function removeMarkup(line: string): string {
  return decode(line.replace(RUBY_TEXT, '').replace(MARKUP, '')).replace(/\\N/g, '\n').trim();
}

/** Returns `text` unchanged if it is not a subtitle file. Line breaks must already be "\n". */
export function extractDialogue(text: string): string {
  const [firstLine, secondLine = ''] = text.trimStart().split(/\n+/, 2);
  const isVtt = firstLine.startsWith('WEBVTT');
  const isNumberedCue = /^\d+\s*$/.test(firstLine) && TIMING_LINE.test(secondLine.trim());
  if (!isVtt && !isNumberedCue && !TIMING_LINE.test(firstLine)) return text;

  const lines = text.split('\n').map(line => line.trim());
  const dialogue: string[] = [];
  let isInMetadata = false;
  lines.forEach((line, index) => {
    const startsBlock = !lines[index - 1];
    if (startsBlock) isInMetadata = isVtt && VTT_METADATA_BLOCK.test(line);
    if (TIMING_LINE.test(line)) {
      isInMetadata = false;
      return;
    }
    const isCueNumber =
      /^\d+$/.test(line) && TIMING_LINE.test(lines[index + 1] || lines[index + 2]);
    const isCueName = isVtt && startsBlock && TIMING_LINE.test(lines[index + 1]);
    if (!isInMetadata && !isCueNumber && !isCueName) dialogue.push(removeMarkup(line));
  });
  return dialogue.filter(Boolean).join('\n');
}
