import { View } from 'react-native';

import { Button, type ButtonProps, mergeClasses } from '@/components/ui';

interface ButtonGroupProps {
  buttons: ButtonProps[];
  className?: string;
}

/** Small buttons that wrap onto further lines. */
export function ButtonGroup({ buttons, className }: ButtonGroupProps) {
  if (buttons.length === 0) return null;
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-2', className)}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          size="small"
          variant="outline"
          className="max-w-full"
          {...button}
        />
      ))}
    </View>
  );
}
