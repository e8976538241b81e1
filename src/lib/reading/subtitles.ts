// Extracts the dialogue from SRT and WebVTT subtitles.
import { decode } from 'html-entities';

const TIMESTAMP = '(?:\\d{1,3}:)?\\d{1,2}:\\d{2}(?:[.,]\\d{1,3})?';
const TIMING_LINE = new RegExp(`^${TIMESTAMP}\\s*-->\\s*${TIMESTAMP}`);
const VTT_METADATA_BLOCK = /^(?:WEBVTT|NOTE|STYLE|REGION)\b/;
const RUBY_TEXT = /<r[tp]>[^<]*/gi;
const LINE_BREAK_MARKUP = /\\N|<(?:br|BR) ?\/?>/g;
const MARKUP = /<\/?(?:[A-Za-z][^<>]*|\d[\d:.]+)>|\{\\[^{}]*\}/g;

function isTimingLine(line: string | undefined): boolean {
  return line !== undefined && TIMING_LINE.test(line);
}

function removeMarkup(line: string): string {
  const text = line.replace(LINE_BREAK_MARKUP, '\n').replace(RUBY_TEXT, '').replace(MARKUP, '');
  return decode(text).trim();
}

/** Returns `text` unchanged if it is not a subtitle file. Line breaks must already be "\n". */
export function extractDialogue(text: string): string {
  const [firstLine, secondLine = ''] = text.trimStart().split(/\n+/, 2);
  const isVtt = firstLine.startsWith('WEBVTT');
  const isNumberedCue = /^\d+\s*$/.test(firstLine) && isTimingLine(secondLine.trim());
  if (!isVtt && !isNumberedCue && !isTimingLine(firstLine)) return text;

  const lines = text.split('\n').map(line => line.trim());
  const dialogue: string[] = [];
  let isInMetadata = false;
  lines.forEach((line, index) => {
    const startsBlock = !lines[index - 1];
    if (startsBlock) isInMetadata = isVtt && VTT_METADATA_BLOCK.test(line);
    if (isTimingLine(line)) {
      isInMetadata = false;
      return;
    }
    // A number right after a timing line is dialogue. Some files double every line break.
    const isCueNumber =
      /^\d+$/.test(line) &&
      !isTimingLine(lines[index - 1]) &&
      isTimingLine(lines[index + 1] || lines[index + 2]);
    const isCueName = isVtt && startsBlock && isTimingLine(lines[index + 1]);
    if (!isInMetadata && !isCueNumber && !isCueName) dialogue.push(removeMarkup(line));
  });
  return dialogue.filter(Boolean).join('\n');
}
