// The rows of a preview: a matched, an unmatched and an ignored line.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import type { MatchedLine, UnmatchedLine } from '../../../lib/lists/matching';
import type { IgnoredLine } from '../../../lib/lists/preview';
import { convertToNumberedPinyin } from '../../../lib/pinyin/typed';
import type { LineDecision } from '../choices';
import { EntrySummary, WordSummary } from './WordSummary';

function LineRow({
  accessory,
  children,
}: {
  accessory: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-rule px-4 py-2">
      <View className="flex-1">{children}</View>
      {accessory}
    </View>
  );
}

interface LineButtonProps {
  label: string;
  /** Names the line, since many rows have the same `label`. */
  accessibilityLabel: string;
  onPress(): void;
}

function LineButton({ label, accessibilityLabel, onPress }: LineButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-11 min-w-16 max-w-[50%] items-center justify-center rounded-xl bg-sunken px-3 active:bg-rule"
    >
      <StyledText variant="label">{label}</StyledText>
    </Pressable>
  );
}

interface MatchedRowProps {
  line: MatchedLine;
  /** The chosen reading. */
  word: Word;
  onChangeReading(): void;
}

export function MatchedRow({ line, word, onChangeReading }: MatchedRowProps): ReactElement {
  const { pasteList } = useMessages();
  const button = line.readings.length > 1 && (
    <LineButton
      label={pasteList.reading}
      accessibilityLabel={pasteList.changeReading(word.hanzi)}
      onPress={onChangeReading}
    />
  );
  return (
    <LineRow accessory={button}>
      <WordSummary word={word} />
      {line.note !== undefined && (
        <StyledText color="inkFaint" numberOfLines={2}>
          {pasteList.note(line.note)}
        </StyledText>
      )}
    </LineRow>
  );
}

interface UnmatchedRowProps {
  line: UnmatchedLine;
  decision: LineDecision;
  onKeep(): void;
  onSkip(): void;
}

export function UnmatchedRow({ line, decision, onKeep, onSkip }: UnmatchedRowProps): ReactElement {
  const { pasteList, word } = useMessages();
  const { hanzi, pinyin, gloss } = decision.input;
  if (decision.isKept) {
    return (
      <LineRow
        accessory={
          <LineButton
            label={pasteList.skip}
            accessibilityLabel={pasteList.skipLine(hanzi)}
            onPress={onSkip}
          />
        }
      >
        <EntrySummary
          hanzi={hanzi}
          pinyin={convertToNumberedPinyin(pinyin) ?? ''}
          gloss={gloss}
          chipLabel={word.userWord}
        />
      </LineRow>
    );
  }
  return (
    <LineRow
      accessory={
        <LineButton
          label={pasteList.keep}
          accessibilityLabel={pasteList.keepLine(hanzi)}
          onPress={onKeep}
        />
      }
    >
      <StyledText variant="strong" numberOfLines={2}>
        {line.text}
      </StyledText>
      <StyledText color="inkFaint">{pasteList.skipped}</StyledText>
    </LineRow>
  );
}

export function IgnoredRow({ line }: { line: IgnoredLine }): ReactElement {
  const { pasteList } = useMessages();
  return (
    <LineRow accessory={<Chip label={pasteList.ignoreReasons[line.reason]} />}>
      <StyledText color="inkSoft" numberOfLines={2}>
        {line.text}
      </StyledText>
    </LineRow>
  );
}
