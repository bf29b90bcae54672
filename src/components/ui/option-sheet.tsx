import type { ReactNode } from 'react';

import type { IconName } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';
import { CheckRow } from './switch';

type BaseProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

interface Choice {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDisabled?: boolean;
}

export interface Option<Value> extends Choice {
  value: Value;
}

interface OptionSheetProps<Value> extends BaseProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few values, and closes on the choice. */
export function OptionSheet<Value extends string | number | null | undefined>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, label, description, ...rowProps }) => (
        <CheckRow
          key={String(optionValue)}
          role="radio"
          title={label}
          subtitle={description}
          value={optionValue === value}
          onValueChange={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}

export interface MenuItem extends Choice {
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps extends BaseProps {
  /** False and null entries are skipped, so an item can be written as `canEdit && {…}`. */
  items: readonly (MenuItem | false | null | undefined)[];
}

/** A list of actions. It closes before the chosen one runs. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {items
        .filter((item) => item !== false && item !== null && item !== undefined)
        .map(({ label, description, onPress, ...rowProps }) => (
          <Row
            key={label}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
    </Sheet>
  );
}
