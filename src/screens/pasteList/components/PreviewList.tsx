// The counts of a preview over a virtual list of its lines. Those that need a decision come first.
import { useMemo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { GroupLabel } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { EntryLine, UnmatchedLine } from '../../../lib/lists/matching';
import { IGNORE_REASONS, type IgnoredLine, type ListPreview } from '../../../lib/lists/preview';
import { getDecision, getReading, type ListChoices } from '../choices';
import { IgnoredRow, MatchedRow, UnmatchedRow } from './PreviewRows';

type PreviewLine = EntryLine | IgnoredLine;

const SECTION_KEYS = ['unmatched', 'matched', 'ignored'] as const;

function PreviewSummary({ preview }: { preview: ListPreview }): ReactElement {
  const { pasteList } = useMessages();
  const ignoredCounts = IGNORE_REASONS.flatMap(reason => {
    const count = preview.ignored.filter(line => line.reason === reason).length;
    return count > 0 ? pasteList.ignoredCounts[reason](count) : [];
  });
  return (
    <View className="gap-1 px-4 pt-2">
      <StyledText variant="headline">{pasteList.matched(preview.matched.length)}</StyledText>
      <StyledText variant="strong" color="inkSoft">
        {pasteList.unmatched(preview.unmatched.length)}
      </StyledText>
      {ignoredCounts.length > 0 && (
        <StyledText color="inkFaint">{pasteList.ignored(ignoredCounts.join(', '))}</StyledText>
      )}
    </View>
  );
}

interface PreviewListProps {
  preview: ListPreview;
  choices: ListChoices;
  onOpen(line: EntryLine): void;
  onSkip(line: UnmatchedLine): void;
}

export function PreviewList({ preview, choices, onOpen, onSkip }: PreviewListProps): ReactElement {
  const { pasteList } = useMessages();
  const sections = useMemo(
    () =>
      SECTION_KEYS.map(key => ({ key, data: preview[key] })).filter(({ data }) => data.length > 0),
    [preview],
  );

  function renderLine({ item: line }: { item: PreviewLine }): ReactElement {
    if ('reason' in line) return <IgnoredRow line={line} />;
    if ('word' in line) {
      return (
        <MatchedRow
          line={line}
          word={getReading(choices, line)}
          onChangeReading={() => onOpen(line)}
        />
      );
    }
    return (
      <UnmatchedRow
        line={line}
        decision={getDecision(choices, line)}
        onKeep={() => onOpen(line)}
        onSkip={() => onSkip(line)}
      />
    );
  }

  return (
    <SectionList<PreviewLine, { key: keyof ListPreview }>
      tabIndex={0}
      sections={sections}
      extraData={choices}
      renderItem={renderLine}
      renderSectionHeader={({ section }) => (
        <GroupLabel>{pasteList.sections[section.key]}</GroupLabel>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
    />
  );
}
