// A filter chip that opens its options in a sheet. The value undefined means "all".
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FilterChip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { useMessages } from '../../../i18n/useMessages';
import { formatLevel, type HskLevel } from '../../../lib/content';

interface FilterProps<Value> {
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

interface OptionFilterProps<Value> extends FilterProps<Value> {
  title: string;
  allTitle: string;
  options: readonly { value: Value; title: string }[];
}

export function OptionFilter<Value>({
  title,
  allTitle,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FilterChip
        role="button"
        icon="expand"
        label={selectedOption?.title ?? title}
        isSelected={selectedOption !== undefined}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, title: allTitle }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LevelFilter({
  levels,
  ...props
}: FilterProps<HskLevel> & { levels: readonly HskLevel[] }): ReactElement {
  const { library } = useMessages();
  const options = levels.map(level => ({ value: level, title: formatLevel(level) }));
  return (
    <OptionFilter title={library.level} allTitle={library.allLevels} options={options} {...props} />
  );
}
