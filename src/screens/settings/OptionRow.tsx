import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A setting's row, which opens a sheet with its options. */
export function OptionRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <Card role="radiogroup" aria-label={title}>
            {options.map(option => (
              <ChoiceRow
                key={option.value}
                role="radio"
                title={option.label}
                subtitle={option.description}
                isChecked={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
